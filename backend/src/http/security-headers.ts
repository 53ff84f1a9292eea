import type { FastifyInstance } from "fastify";
import helmet from "helmet";

/** The policy's name for a tile server, whose address may start with Leaflet's `{s}` for a subdomain. */
function tileSource(template: string): string {
  const { protocol, host } = new URL(template);
  return `${protocol}//${host.replace(/^[^.]*\{s\}[^.]*/, "*")}`;
}

export function registerSecurityHeaders(
  app: FastifyInstance,
  mapTileUrl: string | undefined,
): void {
  // Built once. @fastify/helmet builds this middleware again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to https, which breaks plain http on a dairy's own network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite and the barcode decoder are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [
          "'self'",
          "data:",
          ...(mapTileUrl ? [tileSource(mapTileUrl)] : []),
        ],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Tile servers ask for a Referer. They get our origin and no path.
    referrerPolicy: { policy: "strict-origin-when-cross-origin" },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
    // Browsers report these two as errors over plain http.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  app.addHook("onRequest", (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
