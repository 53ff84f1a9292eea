import proxy from "@fastify/http-proxy";
import Fastify from "fastify";

const firstSegment = (path: string): string | undefined =>
  path.split(/[/?]/)[1];

/** Puts the API and the bundler behind one address, as in production, so that cookies work and CORS is not needed. */
export async function openFrontDoor(
  host: string,
  port: number,
  apiUrl: string,
  bundlerUrl: string,
): Promise<void> {
  const { paths } = (await (await fetch(`${apiUrl}/openapi.json`)).json()) as {
    paths: object;
  };
  const apiSegments = new Set(
    [...Object.keys(paths), "/openapi.json", "/ws"].map(firstSegment),
  );
  const isApi = (url: string): boolean =>
    url === "/dev/mail" || apiSegments.has(firstSegment(url));

  const door = Fastify();
  await door.register(proxy, {
    upstream: "",
    websocket: true,
    replyOptions: {
      getUpstream: ({ url }) => (isApi(url) ? apiUrl : bundlerUrl),
      // The API builds invitation links from the Host header.
      rewriteRequestHeaders: (request, headers) =>
        isApi(request.url)
          ? { ...headers, host: request.headers.host }
          : headers,
    },
  });
  await door.listen({ host, port });
}
