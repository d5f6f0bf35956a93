import type { SecretStore, Slot } from '../../helpers/storage';

const TOKEN_KEY = 'sonaluna.token';

/**
 * The keychain outlives an uninstall and the device id does not, so a token counts only beside the
 * id it was saved with. One that cannot be read means signed out: signing in again replaces it.
 */
export const tokenSlot = (secrets: SecretStore, deviceId: () => string): Slot<string> => {
  const stamp = () => `${deviceId()} `;
  return {
    read: async () => {
      try {
        const secret = await secrets.getItem(TOKEN_KEY);
        if (secret?.startsWith(stamp())) return secret.slice(stamp().length);
        if (secret) await secrets.removeItem(TOKEN_KEY);
        return null;
      } catch {
        return null;
      }
    },
    write: (token) => secrets.setItem(TOKEN_KEY, stamp() + token),
    remove: () => secrets.removeItem(TOKEN_KEY),
  };
};
