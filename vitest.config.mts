import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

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
          exclude: ["**/node_modules/**", "test/{native,bundles}/**"],
        },
      },
      {
        extends: true,
        // Reads the output of the production builds.
        test: { name: "bundles", include: ["test/bundles/*.test.ts"] },
      },
    ],
  },
});
