/** Something missing on this machine. Its message is one sentence that says what to do. */
export class SetupError extends Error {}

/** Runs a command's work, and ends with the sentence alone if the machine is not ready for it. */
export function runCommand(work: () => Promise<void>): void {
  work().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
