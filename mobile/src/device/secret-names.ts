export const tokenName = (userId: string): string => `token.${userId}`;
export const storageKeyName = (userId: string): string => `key.${userId}`;
