import type { User } from "@milkshed/domain/records/user";

/** Who is signed in on this device, and their tokens. */
export interface SignInService {
  signIn(email: string, password: string): Promise<User>;
  /** The user who last signed in here, with no need of the network. */
  cachedUser(): Promise<User | null>;
  /** The last access token, which may have expired. */
  accessToken(): Promise<string | null>;
  /** A new access token, or null when the session is over. It throws when it cannot tell. */
  refresh(): Promise<string | null>;
  signOut(): Promise<void>;
}
