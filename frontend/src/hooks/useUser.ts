import type { User } from "@milkshed/domain/records/user";
import { createContext, useContext, useMemo } from "react";
import type { CallServer } from "@/services/server";
import { useRuntime } from "./useRuntime";

export const UserContext = createContext<User | null>(null);

/** The signed-in user, on any screen behind Sign-in. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error("Nobody is signed in.");
  return user;
}

/** Calls the server as the signed-in user. */
export function useCall(): CallServer {
  const runtime = useRuntime();
  const { id } = useUser();
  return useMemo(() => runtime.callAs(id), [runtime, id]);
}
