import { postgresError } from "./db/errors";
import { databaseIsDown } from "./http/errors";
import { safeMessage } from "./http/logging";

function causeOf(error: unknown): string {
  const message = safeMessage(error);
  if (databaseIsDown(error) || postgresError(error))
    return `check DATABASE_URL and that PostgreSQL is running (${message}).`;
  if (message.startsWith("listen "))
    return `choose another HOST or PORT (${message}).`;
  return message;
}

/** Runs an entry point, and ends a failure with one sentence in place of a stack. */
export async function runCommand(
  failure: string,
  work: () => Promise<void>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(`${failure}: ${causeOf(error)}`);
    process.exit(1);
  }
}
