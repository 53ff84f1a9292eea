import { createTransportError } from "@/services/server";

/**
 * Expo adds every module that two lazy chunks share to the initial download. All of these modules
 * import zod, so they must be one chunk, and no other `import()` may depend on zod.
 */
async function loadAppChunk(): Promise<typeof import("./appChunk")> {
  try {
    return await import("./appChunk");
  } catch {
    throw createTransportError("not_loaded");
  }
}

export const loadAuthEndpoints = loadAppChunk;
export const loadHttpClient = loadAppChunk;
export const loadAuthForms = loadAppChunk;
export const loadHaulerRuntime = loadAppChunk;
export const loadRoleApps = loadAppChunk;
