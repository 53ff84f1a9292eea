import { concurrently } from "concurrently";
import { chromiumOptions } from "./chromium";
import { createScratchDatabase } from "./postgres";
import { runCommand, SetupError } from "./setup-error";

/** npm scripts by stage. Stages run in order, and the scripts of one stage run in parallel. */
const STAGES = [
  ["lint", "typecheck", "build"],
  ["test:bundles", "test:native"],
  ["test:unit"],
  ["test:browser"],
];

/** Throws a SetupError at once if Chromium or PostgreSQL is missing, not minutes into the run. */
async function checkPrerequisites(): Promise<void> {
  chromiumOptions();
  const database = await createScratchDatabase();
  await database.drop();
}

async function runStage(scripts: string[]): Promise<void> {
  const commands = scripts.map((script) => ({
    name: script,
    command: `npm run ${script}`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }));
  const { result } = concurrently(commands, {
    group: true,
    raw: scripts.length === 1,
  });
  await result.catch(() => {
    throw new SetupError(`Failed stage: ${scripts.join(", ")}.`);
  });
}

runCommand(async () => {
  await checkPrerequisites();
  for (const scripts of STAGES) await runStage(scripts);
});
