import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: {
    alias: { "@": fileURLToPath(new URL("frontend/src", import.meta.url)) },
  },
  test: {
    include: ["{domain,backend,frontend,dev,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/native/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
