import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import { ServerError } from "@/services/server";
import { isSignedOut } from "@/services/serverSignIn";
import type { SignInService } from "@/services/signIn";
import type { Session, SessionState } from "./runtime";

function signedOut(): ServerError {
  const refusal = new Refusal("signed_out");
  return new ServerError(refusal.status, refusal.toBody());
}

export function createSession(service: SignInService): Session {
  const store = createStore<SessionState>(() => ({
    ready: false,
    user: null,
    expired: false,
  }));
  /** One for each sign-in, so that a late reply cannot touch the next user's session. */
  let visit: { refreshing?: Promise<string> } = {};
  let restoring: Promise<void> | undefined;

  function become(user: User | null, expired = false): void {
    visit = {};
    store.setState({ ready: true, user, expired });
  }

  async function readCache(): Promise<void> {
    const asker = visit;
    const user = await service.cachedUser();
    if (visit === asker && !store.getState().user) become(user);
  }

  async function refresh(): Promise<string> {
    const asker = visit;
    const token = await service.refresh();
    const latest = token ? await service.cachedUser() : null;
    if (visit !== asker) throw signedOut();
    if (!token) {
      become(null, true);
      throw signedOut();
    }
    // The office may have corrected a name or a licence number, which receipts print.
    const { user } = store.getState();
    if (latest?.id === user?.id && !shallow(latest, user))
      store.setState({ user: latest });
    return token;
  }

  /** A token other than the refused one. Calls that need one together share a refresh. */
  async function tokenFor(userId: string, refused?: string): Promise<string> {
    const asker = visit;
    if (store.getState().user?.id !== userId) throw signedOut();
    const token = await service.accessToken();
    if (visit !== asker) throw signedOut();
    if (token && token !== refused) return token;
    asker.refreshing ??= refresh().finally(() => delete asker.refreshing);
    return asker.refreshing;
  }

  return {
    store,
    async restore() {
      restoring ??= readCache().catch(() => {
        // Storage can be unreadable until a phone is first unlocked, so the next call looks again.
        restoring = undefined;
        store.setState({ ready: true });
      });
      await restoring;
      return store.getState().user;
    },
    isRestored: () => restoring !== undefined,
    async signIn(email, password) {
      become(await service.signIn(email, password));
    },
    async signOut() {
      await service.signOut();
      become(null);
    },
    async withToken(userId, call) {
      const token = await tokenFor(userId);
      try {
        return await call(token);
      } catch (error) {
        if (!isSignedOut(error)) throw error;
        return call(await tokenFor(userId, token));
      }
    },
  };
}
