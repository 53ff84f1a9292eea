import { gzipSync } from "node:zlib";
import type { Page } from "@playwright/test";

export const SIGN_IN_SCRIPT_LIMIT_KB = 380;

/** Returns the gzipped size, in kilobytes, of every script that `page` has loaded. */
export async function getLoadedScriptKb(page: Page): Promise<number> {
  const resourceUrls = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name),
  );
  let byteCount = 0;
  for (const url of resourceUrls.filter((name) => name.endsWith(".js"))) {
    const response = await page.request.get(url);
    byteCount += gzipSync(await response.body()).length;
  }
  return Math.ceil(byteCount / 1000);
}
