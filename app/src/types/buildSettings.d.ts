/** Metro resolves this name to the module in the BILLING_MODULE build setting. */
declare module 'sonaluna-billing' {
  export const billing: import('../services/billing/Billing').Billing | null;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
  }
}
