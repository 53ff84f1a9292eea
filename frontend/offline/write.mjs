// Adds the service worker to a web build, with the list of that build's files.
import { createHash } from "node:crypto";
import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { join, sep } from "node:path";

const folder = process.argv[2];
const hash = createHash("sha256");
const files = [];

for (const name of (await readdir(folder, { recursive: true })).sort()) {
  const path = join(folder, name);
  if (!(await stat(path)).isFile()) continue;
  hash.update(name).update(await readFile(path));
  files.push(`/${name.replaceAll(sep, "/")}`);
}

// A browser installs a worker again when its bytes change, which the version sees to.
const build = { version: hash.digest("hex").slice(0, 16), files };
const worker = await readFile(new URL("service-worker.js", import.meta.url));
await writeFile(
  join(folder, "service-worker.js"),
  `const BUILD = ${JSON.stringify(build)};\n${worker}`,
);
