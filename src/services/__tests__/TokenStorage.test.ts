import { secureTokenStorage } from '../TokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

describe('secureTokenStorage', () => {
  it('reads back the stored token', async () => {
    await secureTokenStorage.setToken('secret');

    expect(await secureTokenStorage.getToken()).toBe('secret');
  });

  it('returns null after the token is deleted', async () => {
    await secureTokenStorage.setToken('secret');

    await secureTokenStorage.deleteToken();

    expect(await secureTokenStorage.getToken()).toBeNull();
  });
});
