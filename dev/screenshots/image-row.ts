import { fileURLToPath } from "node:url";
import type { Browser } from "@playwright/test";
import { palette } from "../../frontend/src/constants/palette";

const STYLE = `
  main { display: inline-flex; gap: 20px; padding: 20px; background: ${palette.day.line} }
  img { border-radius: 22px }`;

/** Writes the PNG `images`, side by side, to docs/images/<name>.png. */
export async function saveImageRow(
  browser: Browser,
  name: string,
  images: Buffer[],
): Promise<void> {
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  const outputUrl = new URL(`../../docs/images/${name}.png`, import.meta.url);
  const page = await browser.newPage();
  await page.setContent(`<style>${STYLE}</style><main>${tags.join("")}</main>`);
  await page.getByRole("main").screenshot({ path: fileURLToPath(outputUrl) });
  await page.close();
}
