/** Draws every PNG in frontend/assets from mark.svg. Run it with `npx tsx dev/art/draw-icons.ts`. */
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { palette } from "../../frontend/src/constants/palette";
import { chromiumOptions } from "../chromium";

interface Picture {
  size: number;
  /** How this picture differs from the plain mark. */
  css?: string;
  opaque?: boolean;
}

// Android shows only the middle two thirds of an adaptive icon.
const adaptive = "#tile { display: none } svg { scale: 0.66 }";
// Android tints these itself, so they are one colour with the marks cut out.
const silhouette = "#tile, #marks { display: none }";

const pictures: Record<string, Picture> = {
  mark: { size: 256 },
  favicon: { size: 64 },
  splash: { size: 1024 },
  icon: {
    size: 1024,
    css: `body { background: ${palette.day.brand} }`,
    opaque: true,
  },
  "adaptive-icon": { size: 1024, css: adaptive },
  "monochrome-icon": { size: 1024, css: `${adaptive} ${silhouette}` },
  "notification-icon": { size: 96, css: `${silhouette} svg { scale: 1.3 }` },
};

async function drawIcons(): Promise<void> {
  const mark = await readFile(new URL("mark.svg", import.meta.url), "utf8");
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const [name, { size, css = "", opaque }] of Object.entries(pictures)) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${mark}`,
      );
      await page.screenshot({
        path: fileURLToPath(
          new URL(`../../frontend/assets/${name}.png`, import.meta.url),
        ),
        omitBackground: !opaque,
      });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
