import jwt from "@fastify/jwt";
import { Refusal } from "@milkshed/domain/refusals";
import { SECOND } from "@milkshed/domain/time";
import { and, eq, sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Database } from "../db/database";
import { sessions, users } from "../db/schema/accounts";
import type { Bearer } from "../http/context";
import { ACCESS_TOKEN_LIFE } from "./lifetimes";

/** Whose access token this is. It refuses one that is forged, expired or signed out. */
export type Authenticate = (token: string | undefined) => Promise<Bearer>;

interface Claims {
  sub: string;
  sid: string;
}

export function signAccessToken(
  app: FastifyInstance,
  userId: string,
  sessionId: string,
): string {
  return app.jwt.sign({ sub: userId, sid: sessionId } satisfies Claims);
}

export async function registerAccessTokens(
  app: FastifyInstance,
  db: Database,
  secret: string,
): Promise<Authenticate> {
  await app.register(jwt, {
    secret,
    sign: { algorithm: "HS256", expiresIn: ACCESS_TOKEN_LIFE / SECOND },
    verify: { algorithms: ["HS256"], cache: 5000 },
  });

  // The role is read on every request, so a sign-out or a deactivation holds at once on every process.
  const bearerOf = db
    .select({ id: users.id, role: users.role, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder("sessionId")), users.active))
    .prepare("bearer_of_session");

  function sessionIdIn(token: string): string | null {
    try {
      return app.jwt.verify<Claims>(token).sid;
    } catch {
      return null;
    }
  }

  return async (token) => {
    const sessionId = token && sessionIdIn(token);
    const [bearer] = sessionId ? await bearerOf.execute({ sessionId }) : [];
    if (!bearer) throw new Refusal("signed_out");
    return bearer;
  };
}
