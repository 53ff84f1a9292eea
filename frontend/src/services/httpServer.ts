import { loadHttpClient } from "@/lazy/loaders";
import type { ServerService } from "./server";

const TIMEOUT_MS = 30_000;

export function httpServer(
  serverUrl: string,
  timeoutMs = TIMEOUT_MS,
): ServerService {
  return {
    async call(endpoint, input, accessToken) {
      const { callEndpoint } = await loadHttpClient();
      return callEndpoint(endpoint, input, {
        serverUrl,
        timeoutMs,
        accessToken,
      });
    },
  };
}
