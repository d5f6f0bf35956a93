import type { Billing } from './Billing';

/** A build that names no BILLING_MODULE sells nothing, and its Paywall says so. */
export const billing: Billing | null = null;
