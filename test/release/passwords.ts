import { randomUUID } from "node:crypto";
import { slowHash } from "@milkshed/backend/auth/secrets";
import type { TestServer } from "../support/server";

/** Gives the user with `email` a random password, since a fixture stores none. */
export async function resetPassword(server: TestServer, email: string) {
  const password = randomUUID();
  await server.db.$client.query(
    `update credentials set password_hash = $1
     where id = (select auth_id from users where email = $2)`,
    [await slowHash(password), email],
  );
  return { email, password };
}
