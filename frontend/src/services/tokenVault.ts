export interface Tokens {
  accessToken?: string;
  refreshToken?: string;
  /** In place of the refresh token, where a cookie holds that. */
  cookieKey?: string;
}

/** Where a device keeps its session's secrets. */
export interface TokenVault {
  /** True when the server must keep the refresh token in a cookie. */
  usesCookie: boolean;
  /** Null when they are gone. It throws when it cannot tell, as on a locked phone. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}
