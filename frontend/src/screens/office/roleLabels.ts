import type { Role } from "@milkshed/domain/records/user";

export const roleLabels: Record<Role, string> = {
  hauler: "Hauler",
  dispatcher: "Dispatcher",
  admin: "Administrator",
};
