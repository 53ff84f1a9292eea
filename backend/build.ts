import { build } from "esbuild";
import manifest from "./package.json";

// The domain workspace is TypeScript source, so it is bundled. Every other package loads from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ["src/main.ts", "src/create-admin.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(manifest.dependencies).filter(
    (name) => name !== "@milkshed/domain",
  ),
});
