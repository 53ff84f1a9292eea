import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { SetupError } from "./setup-error";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap((name) =>
        PATH.split(delimiter).map((folder) => join(folder, name)),
      );
  const found = candidates.find((path) => existsSync(path));
  if (!found)
    throw new SetupError(
      "Chromium was not found: install it, or set CHROMIUM_PATH to its program file.",
    );
  return found;
}

/** How to launch this machine's Chromium so that it calls no server but ours. */
export function chromiumOptions(moreArgs: string[] = []): {
  executablePath: string;
  args: string[];
} {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
      ...moreArgs,
    ],
  };
}
