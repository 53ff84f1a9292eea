import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** The app draws these pages itself, from one HTML file. */
const PAGES = [
  "/",
  "/sign-in",
  "/sign-in/*",
  "/hauler",
  "/hauler/*",
  "/office",
  "/office/*",
];

/** The bundler puts a hash of a file's content in its name. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

/** Serves the web build, using the compressed copies that lie beside its files. */
export async function serveWebApp(
  app: FastifyInstance,
  root: string,
): Promise<void> {
  await app.register(staticFiles, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader("vary", "accept-encoding");
      response.setHeader(
        "cache-control",
        HASHED_NAME.test(path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      );
    },
  });
  for (const page of PAGES)
    app.get(page, { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile("index.html"),
    );
}
