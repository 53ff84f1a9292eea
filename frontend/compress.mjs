// Writes Brotli and gzip copies beside the files of a web build, for the server to send as they are.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm|ico)$/;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
const folder = process.argv[2];

async function compress(path) {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

const names = await readdir(folder, { recursive: true });
await Promise.all(
  names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => compress(join(folder, name))),
);
