import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

/** Files that mock modules, timers or globals, and so cannot share a worker. */
const ISOLATED_FILES = [
  "test/api/sign-in.test.ts",
  "test/sync/sending.test.ts",
  "test/tracking/*.test.ts",
];

export default defineConfig({
  resolve: {
    alias: { "@": fileURLToPath(new URL("frontend/src", import.meta.url)) },
  },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens connection pools, and PostgreSQL's default max_connections is 100.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{domain,backend,frontend,dev,test}/**/*.test.ts"],
          exclude: [
            "**/node_modules/**",
            "test/{native,bundles}/**",
            ...ISOLATED_FILES,
          ],
          // Importing the server once per worker, not once per file, halves the run time.
          isolate: false,
        },
      },
      { extends: true, test: { name: "isolated", include: ISOLATED_FILES } },
      {
        extends: true,
        // Reads the output of the production builds.
        test: { name: "bundles", include: ["test/bundles/*.test.ts"] },
      },
    ],
  },
});
