import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import { ServerError } from "@/services/server";
import type { SignInService } from "@/services/signIn";

export const fixedToken = (user: User) => `token-of-${user.id}`;

/** Accepts any of the seeded users, whatever the password, and gives each a fixed token. */
export function signInStandIn(seeded: readonly User[]): SignInService {
  let user: User | null = null;
  const token = async () => user && fixedToken(user);
  return {
    async signIn(email) {
      user = seeded.find((one) => one.email === email) ?? null;
      if (!user)
        throw new ServerError(401, new Refusal("wrong_password").toBody());
      return user;
    },
    cachedUser: async () => user,
    accessToken: token,
    refresh: token,
    async signOut() {
      user = null;
    },
  };
}
