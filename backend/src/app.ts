import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import rateLimit from "@fastify/rate-limit";
import { Refusal } from "@milkshed/domain/refusals";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import { registerAccessTokens } from "./auth/access-tokens";
import { startPruning } from "./fleet/pruning";
import type { Context } from "./http/context";
import { replyWithError } from "./http/errors";
import { MAX_REQUESTS_PER_MINUTE } from "./http/limits";
import { loggerOptions, logRequests, type LogSettings } from "./http/logging";
import { registerOpenApi } from "./http/openapi";
import { registerSecurityHeaders } from "./http/security-headers";
import { createServe } from "./http/serve";
import { serveWebApp } from "./http/web-app";
import { startRealtime } from "./realtime/start";
import type { Services } from "./services";
import { subjects } from "./subjects";

export interface AppOptions {
  jwtSecret: string;
  mapTileUrl?: string;
  mapAttribution?: string;
  /** The folder of the web build. Without it, only the API is served. */
  webRoot?: string;
  logger?: LogSettings;
  /** The addresses of the proxies whose X-Forwarded headers are believed, separated by commas. */
  trustProxy?: string;
}

/** The whole server, not yet listening. The caller may still add plug-ins and routes. */
export async function buildApp(
  services: Services,
  options: AppOptions,
): Promise<FastifyInstance> {
  const { jwtSecret, mapTileUrl, mapAttribution, webRoot, logger, trustProxy } =
    options;
  const app = Fastify({
    logger: loggerOptions(logger),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    frameworkErrors: replyWithError,
    // A request that arrives during shutdown is served, since the database closes last.
    return503OnClosing: false,
    requestTimeout: 120_000,
  });
  logRequests(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found", {
      message: "There is nothing at this address.",
    });
  });

  registerSecurityHeaders(app, mapTileUrl);
  await app.register(cookie);
  await app.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.actor?.id ?? request.ip,
    errorResponseBuilder: () => new Refusal("too_many_requests"),
  });
  await registerOpenApi(app);

  const authenticate = await registerAccessTokens(app, services.db, jwtSecret);
  const context: Context = {
    ...services,
    ...(await startRealtime(app, { db: services.db, authenticate })),
    mapTileUrl,
    mapAttribution,
    serve: createServe(app, authenticate),
  };
  for (const serveSubject of subjects) serveSubject(context);
  startPruning(app, services);
  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
