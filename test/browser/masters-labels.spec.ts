import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { expect, test } from "./fixtures";
import { button } from "./hauler-steps";
import { openMasters } from "./masters-steps";

/** Twice CSS's 96 dpi, which is just below the 203 dpi of a basic label printer. */
const PRINT_SCALE = 2;

// The same WebAssembly decoder that the app's scanner loads in a browser.
const decoderPath = createRequire(import.meta.url).resolve(
  "zxing-wasm/reader/zxing_reader.wasm",
);
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(decoderPath).buffer },
});

async function decodeLabel(png: Buffer) {
  const barcodes = await readBarcodes(png, {
    formats: ["Code128", "QRCode"],
    textMode: "Plain",
  });
  return Object.fromEntries(barcodes.map(({ format, text }) => [format, text]));
}

test("the scanner's decoder reads every printed label", async ({
  dairy,
  open,
}) => {
  const longestCode128 = "Tank-North-Barn-Ab";
  const barcodes = ["00123", longestCode128, `${longestCode128}c`, "Müller-1"];
  for (const barcode of barcodes)
    await dairy.addFarm("Ash Farm", { tank: { barcode } });
  const page = await open(dairy.dispatcher, { deviceScaleFactor: PRINT_SCALE });
  await openMasters(page, "Tanks");
  await button(page, "Print labels").click();

  const printout = await page.context().newPage();
  await printout.emulateMedia({ media: "print" });
  await printout.setContent(
    await page.getByTitle("Printout").getAttribute("srcdoc"),
  );
  const decoded = [];
  for (const label of await printout.getByRole("article").all())
    decoded.push(await decodeLabel(await label.screenshot()));

  expect(decoded).toEqual([
    { QRCode: "00123", Code128: "00123" },
    { QRCode: longestCode128, Code128: longestCode128 },
    { QRCode: `${longestCode128}c` },
    { QRCode: "Müller-1" },
  ]);
});
