import type { CookieSerializeOptions } from "@fastify/cookie";
import { SECOND } from "@milkshed/domain/time";
import type { FastifyReply, FastifyRequest } from "fastify";
import { SESSION_LIFE } from "./lifetimes";

const NAME = "milkshed_refresh";

const scope: CookieSerializeOptions = {
  path: "/auth",
  httpOnly: true,
  sameSite: "strict",
  // A Secure cookie would never come back over plain http on a dairy's own network.
  secure: "auto",
};

export function readRefreshCookie(request: FastifyRequest): string | undefined {
  return request.cookies[NAME];
}

export function setRefreshCookie(reply: FastifyReply, token: string): void {
  reply.setCookie(NAME, token, { ...scope, maxAge: SESSION_LIFE / SECOND });
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, scope);
}
