const TOKEN_KEY = 'token';
const VALUE_PREFIX = 'value:';

export const keyValueStore = {
  getItem: async key => localStorage.getItem(VALUE_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(VALUE_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(VALUE_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(VALUE_PREFIX))
      .map(key => key.slice(VALUE_PREFIX.length)),
};

export const tokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
