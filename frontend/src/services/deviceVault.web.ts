import type { TokenVault } from "./tokenVault";

const KEY = "milkshed.cookieKey";

/** Stores no token: the refresh token is in an HttpOnly cookie, and each page load asks for an access token. */
export const deviceVault: TokenVault = {
  usesCookie: true,
  async read() {
    const cookieKey = localStorage.getItem(KEY);
    return cookieKey ? { cookieKey } : null;
  },
  write: async ({ cookieKey = "" }) => localStorage.setItem(KEY, cookieKey),
  clear: async () => localStorage.removeItem(KEY),
};
