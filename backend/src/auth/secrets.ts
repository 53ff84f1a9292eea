import { createHash, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export function randomSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** For values too long to guess, where a fast hash is enough. */
export function digest(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}

/** Argon2id, for passwords and mailed codes. Keyboards differ in how they compose an accent. */
export function slowHash(typed: string): Promise<string> {
  return hash(typed.normalize("NFKC"));
}

const decoy = slowHash(randomSecret());

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function matchesHash(
  typed: string,
  stored: string | null | undefined,
): Promise<boolean> {
  return verify(stored ?? (await decoy), typed.normalize("NFKC"));
}
