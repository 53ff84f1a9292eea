import { spawn, type SpawnOptions } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's dev server for a workspace. It and this process end together. */
export function startExpo(
  workspace: "dev" | "frontend",
  args: string[],
  { env, stdio }: SpawnOptions,
): void {
  const expo = spawn(process.execPath, [cli, "start", ...args], {
    cwd: fileURLToPath(new URL(`../${workspace}`, import.meta.url)),
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      ...env,
    },
    stdio,
  });
  expo.on("exit", (code) => process.exit(code ?? 0));
  process.on("exit", () => expo.kill());
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => process.exit(0));
}
