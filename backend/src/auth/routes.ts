import {
  changePassword,
  logIn,
  logOut,
  redeemCode,
  refreshAccess,
  requestCode,
} from "@milkshed/domain/endpoints/auth";
import { Refusal } from "@milkshed/domain/refusals";
import type { Context } from "../http/context";
import { MAX_SIGN_IN_REQUESTS_PER_MINUTE } from "../http/limits";
import { readUser } from "../users/accounts";
import { signAccessToken } from "./access-tokens";
import { choosePassword } from "./codes";
import { mailResetCode } from "./letters";
import { replacePassword, withPassword } from "./passwords";
import {
  clearRefreshCookie,
  readRefreshCookie,
  setRefreshCookie,
} from "./refresh-cookie";
import { randomSecret, slowHash } from "./secrets";
import {
  endSession,
  renewSession,
  sessionIdOf,
  startSession,
} from "./sessions";
import { recordTry } from "./throttle";

const signInLimit = { maxRequestsPerMinute: MAX_SIGN_IN_REQUESTS_PER_MINUTE };

export function serveAuth(context: Context): void {
  const { serve, db, now, closeSockets } = context;

  async function signOut(sessionId: string): Promise<void> {
    const userId = await endSession(db, sessionId);
    if (userId) closeSockets({ userId, sessionId });
  }

  serve(
    logIn,
    async ({ body, request, reply }) => {
      const cookieKey = body.cookie ? randomSecret() : undefined;
      const started = await withPassword(
        context,
        body.email,
        body.password,
        async (tx, user) => ({
          user,
          ...(await startSession(tx, user.id, now(), cookieKey)),
        }),
      );
      if (!started) throw new Refusal("wrong_password");

      const { user, sessionId, refreshToken } = started;
      const accessToken = signAccessToken(request.server, user.id, sessionId);
      if (!cookieKey) return { accessToken, refreshToken, user, sessionId };

      const replaced = sessionIdOf(readRefreshCookie(request));
      if (replaced) await signOut(replaced);
      setRefreshCookie(reply, refreshToken);
      return { accessToken, user, sessionId, cookieKey };
    },
    signInLimit,
  );

  serve(refreshAccess, async ({ body, request, reply }) => {
    if (!body.refreshToken && !body.cookieKey)
      throw new Refusal("invalid", {
        field: "refreshToken",
        message: "Refresh token: Required.",
      });
    const token = body.refreshToken ?? readRefreshCookie(request) ?? "";
    const renewed = await renewSession(db, token, now(), body.cookieKey);
    if (!renewed) throw new Refusal("signed_out");
    if (body.cookieKey) setRefreshCookie(reply, token);
    const { sessionId, ...user } = renewed;
    return {
      accessToken: signAccessToken(request.server, user.id, sessionId),
      user,
    };
  });

  serve(logOut, async ({ body, request, reply }) => {
    const inCookie = sessionIdOf(readRefreshCookie(request));
    const sessionId =
      body.sessionId ?? sessionIdOf(body.refreshToken) ?? inCookie;
    if (!sessionId) return {};
    await signOut(sessionId);
    // A sign-out made offline can arrive after the next user has signed in.
    if (sessionId === inCookie) clearRefreshCookie(reply);
    return {};
  });

  serve(
    requestCode,
    async ({ body, request }) => {
      await recordTry(context, "mail", body.email);
      // Not awaited: the time it takes, or its failure, would tell that the address has an account.
      mailResetCode(context, body.email).catch((err: unknown) =>
        request.log.error({ err }, "A reset code was not mailed"),
      );
      return {};
    },
    signInLimit,
  );

  serve(
    redeemCode,
    async ({ body }) => {
      closeSockets({ userId: await choosePassword(context, body) });
      return {};
    },
    signInLimit,
  );

  serve(changePassword, async ({ actor, body }) => {
    const { email } = await readUser(db, actor.id);
    const passwordHash = await slowHash(body.password);
    const changed = await withPassword(
      context,
      email,
      body.currentPassword,
      async (tx, user) => {
        await replacePassword(tx, user, passwordHash, actor.sessionId);
        return true;
      },
    );
    if (!changed)
      throw new Refusal("wrong_current_password", { field: "currentPassword" });
    // This session is still good, so its socket comes straight back.
    closeSockets({ userId: actor.id });
    return {};
  });
}
