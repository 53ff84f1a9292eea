import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "test/**"];
const unshipped = ["dev", "test"];

/** Keeps imports pointing one way: apps use the rules, and nothing shipped uses tooling. */
function mayNotImport(workspace, others, more = []) {
  const folders = others.join("|");
  return {
    files: [`${workspace}/**`],
    ignores: tests,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^(@milkshed/|(\\.\\./)+)(${folders})(/|$)`,
              message: `${workspace} may not import from ${others.join(", ")}.`,
            },
            ...more,
          ],
        },
      ],
    },
  };
}

export default defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/test-results/",
    "frontend/android/",
    "frontend/ios/",
  ]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign(
        {},
        ...typescript.configs.recommended.map((config) => config.rules),
      ),
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    // The type checker and the test runners resolve imports, far faster than these rules do.
    rules: {
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    // Metro inlines process.env in the app only.
    files: ["backend/**", "dev/**", "test/**"],
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["**/*.cjs"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  mayNotImport(
    "domain",
    ["frontend", "backend", ...unshipped],
    [{ regex: "^(node:|react|expo)", message: "The rules do no I/O." }],
  ),
  mayNotImport("frontend", ["backend", ...unshipped]),
  mayNotImport("backend", ["frontend", ...unshipped]),
]);
