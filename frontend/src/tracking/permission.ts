import type { LocationPermission } from "@/services/location";

export function isAllowed(permission: LocationPermission): boolean {
  return permission === "always" || permission === "whileOpen";
}
