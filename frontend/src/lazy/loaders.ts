/**
 * Loaders for the modules that Sign-in does not need for its first render.
 * `loaders.web.ts` resolves all of them from one chunk.
 */

export const loadAuthEndpoints = (): Promise<
  typeof import("@milkshed/domain/endpoints/auth")
> => import("@milkshed/domain/endpoints/auth");

export const loadHttpClient = (): Promise<
  typeof import("@/services/httpClient")
> => import("@/services/httpClient");

export const loadAuthForms = (): Promise<
  typeof import("@/screens/auth/authForms")
> => import("@/screens/auth/authForms");

export const loadHaulerRuntime = (): Promise<
  typeof import("@/runtime/openHauler")
> => import("@/runtime/openHauler");

export const loadRoleApps = (): Promise<
  typeof import("@/navigation/roleApps")
> => import("@/navigation/roleApps");
