import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { demoDairy, plants, runs } from "../../dev/demo/dairy";
import { testLogins } from "../../dev/demo/people";

const OUTPUT_DIRECTORIES = {
  server: "backend/dist",
  web: "frontend/dist",
  iOS: "frontend/.expo/bundles/_expo/static/js/ios",
  Android: "frontend/.expo/bundles/_expo/static/js/android",
};

/** For each stand-in's source file, a string in it that minification preserves. */
const STAND_IN_STRINGS = {
  "dev/app/DevControls.tsx": "Dev controls",
  "dev/app/Mailbox.tsx": "/dev/mail",
  "dev/stand-ins/conditions.ts": "milkshed.dev",
  "dev/stand-ins/local-emitter.ts": "localEmitter",
  "dev/stand-ins/memory-server/faults.ts": "Welcome to the guest network",
  "test/support/sign-in-stand-in.ts": "token-of-",
};

function readBuildOutput(outputDirectory: string) {
  return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /\.(js|html|json)$/.test(fileName))
    .map((fileName) => readFileSync(join(outputDirectory, fileName), "utf8"))
    .join("\n");
}

test.each(Object.entries(STAND_IN_STRINGS))(
  "%s contains the string that identifies it",
  (sourcePath, identifyingString) => {
    expect(readFileSync(sourcePath, "utf8")).toContain(identifyingString);
  },
);

describe.each(Object.entries(OUTPUT_DIRECTORIES))(
  "the %s build",
  (_platform, outputDirectory) => {
    const output = readBuildOutput(outputDirectory);
    const findInOutput = (strings: string[]) =>
      strings.filter((string) => output.includes(string));

    test("contains the ticket rules", () => {
      expect(findInOutput(["Sample already used"])).toHaveLength(1);
    });

    test("contains no test login", () => {
      const credentials = testLogins.flatMap(({ email, password }) => [
        email,
        password,
      ]);
      expect(findInOutput(credentials)).toEqual([]);
    });

    test("contains no seed record", () => {
      const farms = runs.flatMap((run) => run.farms);
      const records = [demoDairy, ...plants, ...runs, ...farms];
      expect(findInOutput(records.map(({ name }) => name))).toEqual([]);
    });

    test("contains no stand-in", () => {
      expect(findInOutput(Object.values(STAND_IN_STRINGS))).toEqual([]);
    });
  },
);
