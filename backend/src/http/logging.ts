import { DrizzleQueryError } from "drizzle-orm";
import type {
  FastifyInstance,
  FastifyLoggerOptions,
  FastifyServerOptions,
} from "fastify";
import { postgresError } from "../db/errors";

export type LogSettings =
  boolean | Pick<FastifyLoggerOptions, "level" | "stream">;

/** What went wrong, in words that hold none of a query's values. */
export function safeMessage(error: unknown): string {
  const refused = postgresError(error);
  // PostgreSQL quotes the value in a data exception, and Drizzle quotes every parameter.
  if (refused?.code?.startsWith("22")) return "PostgreSQL refused a value";
  if (error instanceof DrizzleQueryError) return safeMessage(error.cause);
  if (error instanceof AggregateError) return safeMessage(error.errors[0]);
  return error instanceof Error ? error.message : "Unknown error";
}

/** A query string may hold the socket's token or a search term. */
function stripQuery(url: string): string {
  return url.replace(/\?.*/, "");
}

export function loggerOptions(
  settings: LogSettings = false,
): FastifyServerOptions["logger"] {
  if (!settings) return false;
  return {
    ...(settings !== true && settings),
    serializers: {
      // @fastify/websocket logs the URL of a refused upgrade as `path`.
      path: stripQuery,
      req: ({ method, url, ip }) => ({
        method,
        url: stripQuery(url),
        remoteAddress: ip,
      }),
      err: (error) => ({
        type: error.name,
        code: postgresError(error)?.code ?? error.code,
        message: safeMessage(error),
        // Names the fields of a reply that did not fit its schema.
        cause:
          error.cause instanceof Error && !(error instanceof DrizzleQueryError)
            ? safeMessage(error.cause)
            : undefined,
        stack: error.stack?.replace(error.message, "") ?? "",
      }),
    },
  };
}

/** One line for each request. A fleet's pings would bury the rest, so successes are at debug level. */
export function logRequests(app: FastifyInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    const status = reply.statusCode;
    request.log[status < 400 ? "debug" : "info"](
      {
        req: request,
        status,
        userId: request.actor?.id,
        ms: Math.round(reply.elapsedTime),
      },
      "Request",
    );
    done();
  });
}
