import type { User } from "@milkshed/domain/records/user";
import { loadAuthEndpoints } from "@/lazy/loaders";
import type { ConnectivityService } from "./connectivity";
import { savedValue, type TextStorage } from "./savedValue";
import { ServerError, type ServerService } from "./server";
import type { SignInService } from "./signIn";
import { signOutQueue } from "./signOutQueue";
import type { TokenVault } from "./tokenVault";

interface Parts {
  server: ServerService;
  vault: TokenVault;
  /** Holds who is signed in, which must be readable when the vault is not. */
  storage: TextStorage;
  connectivity: ConnectivityService;
}

export function isSignedOut(error: unknown): boolean {
  return error instanceof ServerError && error.status === 401;
}

function vaultLocked(): never {
  throw new ServerError(0, {
    code: "vault_locked",
    message:
      "Milkshed can’t reach its secure storage. Unlock the device and try again.",
  });
}

export function serverSignIn({
  server,
  vault,
  storage,
  connectivity,
}: Parts): SignInService {
  const cached = savedValue<{ user: User; sessionId: string }>(
    storage,
    "milkshed.session",
  );
  const signOuts = signOutQueue(server, storage, connectivity);
  /** Whom this running app acts for. Another browser tab can change what is stored. */
  let current: { user: User; accessToken?: string } | null = null;

  const isCurrent = (user?: User): boolean =>
    current !== null &&
    user?.id === current.user.id &&
    user.role === current.user.role;

  async function signOut(): Promise<void> {
    const session = await cached.read();
    const ours = session && isCurrent(session.user);
    current = null;
    if (!ours) return;
    await signOuts.add(session.sessionId);
    await cached.write(null);
    // Tokens that a locked vault keeps are never read again, and the server is about to revoke them.
    await vault.clear().catch(() => undefined);
    void signOuts.send();
  }

  async function refresh(): Promise<string | null> {
    const asker = current;
    const session = await cached.read();
    if (!asker || !session || !isCurrent(session.user)) return null;
    const tokens = await vault.read().catch(vaultLocked);
    const body = {
      refreshToken: tokens?.refreshToken,
      cookieKey: tokens?.cookieKey,
    };
    const { refreshAccess } = await loadAuthEndpoints();
    const renewed =
      tokens &&
      (await server.call(refreshAccess, { body }).catch((error: unknown) => {
        if (isSignedOut(error)) return null;
        throw error;
      }));

    const stillStored = (await cached.read())?.sessionId === session.sessionId;
    if (current !== asker) return null;
    if (!stillStored) return refresh();
    const user = renewed?.user ?? session.user;
    if (!renewed || !isCurrent(user)) {
      await signOut();
      return null;
    }
    const { accessToken } = renewed;
    asker.accessToken = accessToken;
    // The new token works whether or not it can be stored.
    await Promise.allSettled([
      vault.write({ ...tokens, accessToken }),
      cached.write({ ...session, user }),
    ]);
    return accessToken;
  }

  return {
    async signIn(email, password) {
      const { logIn } = await loadAuthEndpoints();
      const { user, sessionId, ...tokens } = await server.call(logIn, {
        body: { email, password, cookie: vault.usesCookie },
      });
      await vault.write(tokens).catch(vaultLocked);
      await cached.write({ user, sessionId });
      current = { user, accessToken: tokens.accessToken };
      void signOuts.send();
      return user;
    },
    async cachedUser() {
      const user = (await cached.read())?.user ?? null;
      current ??= user && { user };
      void signOuts.send();
      return user;
    },
    async accessToken() {
      if (current?.accessToken) return current.accessToken;
      if (!isCurrent((await cached.read())?.user)) return null;
      return (await vault.read().catch(vaultLocked))?.accessToken ?? null;
    },
    refresh,
    signOut,
  };
}
