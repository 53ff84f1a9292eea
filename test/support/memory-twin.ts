import { pullMasters } from "@milkshed/domain/endpoints/sync";
import { startMemoryServer } from "../../dev/stand-ins/memory-server/server";
import type { TestUser } from "./server";

/** An in-memory server with these haulers, and the masters that the real one gives the first of them. */
export async function startMemoryTwin(...haulers: TestUser[]) {
  return startMemoryServer({
    haulers: haulers.map(({ user, login }) => ({
      user,
      password: login.password,
    })),
    masters: await haulers[0].call(pullMasters, { query: {} }),
  });
}
