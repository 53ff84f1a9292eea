import { randomUUID } from "node:crypto";
import { logIn, refreshAccess } from "@milkshed/domain/endpoints/auth";
import type {
  Endpoint,
  ParsedOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import { checkHealth } from "@milkshed/domain/endpoints/health";
import type { Masters } from "@milkshed/domain/endpoints/sync";
import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import fastify, { type FastifyRequest } from "fastify";
import { type Faults, injectFaults } from "./faults";
import { type Serve, serveHauls, serveMasters, serveMessages } from "./routes";

export interface MemoryDairy {
  haulers: { user: User; password: string }[];
  masters: Masters;
}

export interface MemoryServer {
  url: string;
  faults: Faults;
  stop(): Promise<void>;
}

function inputOf<E extends Endpoint>(
  endpoint: E,
  request: FastifyRequest,
): ParsedOf<E> {
  const parts = (["params", "query", "body"] as const).flatMap((part) => {
    const schema: Endpoint["body"] = endpoint[part];
    if (!schema || schema === "csv") return [];
    const { success, data } = schema.safeParse(request[part]);
    if (!success) throw new Refusal("invalid");
    return [[part, data]];
  });
  return Object.fromEntries(parts);
}

/** The routes that a phone syncs through, with no database, on a loopback port. */
export async function startMemoryServer({
  haulers,
  masters,
}: MemoryDairy): Promise<MemoryServer> {
  const app = fastify({ forceCloseConnections: true });
  const faults = injectFaults(app);
  const tokens = new Map<string, User>();

  function tokenFor(user: User): string {
    const token = randomUUID();
    tokens.set(token, user);
    return token;
  }

  function bearerOf(token = ""): User {
    const user = tokens.get(token.replace("Bearer ", ""));
    if (!user) throw new Refusal("signed_out");
    return user;
  }

  function route<E extends Endpoint>(
    endpoint: E,
    handler: (request: FastifyRequest) => ReplyOf<E>,
  ): void {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      handler: async (request) => handler(request),
    });
  }

  const serve: Serve = (endpoint, handler) =>
    route(endpoint, (request) =>
      handler({
        user: bearerOf(request.headers.authorization),
        ...inputOf(endpoint, request),
      }),
    );

  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Refusal)) throw error;
    return reply.code(error.status).send(error.toBody());
  });

  route(checkHealth, () => ({ status: "ok" as const }));
  route(logIn, (request) => {
    const { email, password } = inputOf(logIn, request).body;
    const user = haulers.find(
      (one) => one.user.email === email && one.password === password,
    )?.user;
    if (!user) throw new Refusal("wrong_password");
    return {
      user,
      sessionId: randomUUID(),
      accessToken: tokenFor(user),
      refreshToken: tokenFor(user),
    };
  });
  route(refreshAccess, (request) => {
    const user = bearerOf(inputOf(refreshAccess, request).body.refreshToken);
    return { user, accessToken: tokenFor(user) };
  });
  serveHauls(serve, masters);
  serveMasters(serve, masters);
  serveMessages(serve);

  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  return { url, faults, stop: () => app.close() };
}
