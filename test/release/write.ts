import { mkdir, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { format } from "prettier";
import { runCommand } from "../../dev/setup-error";

// The app is a CommonJS package with lazy imports, which tsx resolves only when it is reached by `require`.
const require = createRequire(import.meta.url);
const { buildFixture } = require("./build-fixture");
const { version } = require("../../package.json");

runCommand(async () => {
  const { serverSql, phoneSql, expected } = await buildFixture();
  const directory = join(import.meta.dirname, "fixtures", version);
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, "server.sql"), serverSql);
  await writeFile(join(directory, "phone.sql"), phoneSql);
  await writeFile(
    join(directory, "expected.json"),
    await format(JSON.stringify(expected), { parser: "json" }),
  );
  console.log(`Wrote ${directory}`);
});
