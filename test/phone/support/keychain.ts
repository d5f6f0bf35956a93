export const keychain = new Map<string, string>();

export const getItemAsync = async (key: string) => keychain.get(key) ?? null;

export const setItemAsync = async (key: string, secret: string) => void keychain.set(key, secret);

export const deleteItemAsync = async (key: string) => void keychain.delete(key);
