import { execFileSync } from "node:child_process";
import { appendFileSync, cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { test as base, expect } from "./fixtures";

const inFrontend = (path: string) =>
  fileURLToPath(new URL(`../../frontend/${path}`, import.meta.url));

/** Serves a copy of the build, which the test can turn into a newer one. */
const test = base.extend<{ copy: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  copy: async ({}, provide) => {
    const copy = mkdtempSync(join(tmpdir(), "milkshed-web-"));
    cpSync(process.env.WEB_ROOT ?? inFrontend("dist"), copy, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    await provide(copy);
    rmSync(copy, { recursive: true });
  },
  serverOptions: ({ copy }, provide) => provide({ webRoot: copy }),
});

test("a new build reaches a hauler who has the old one, and the office keeps none", async ({
  copy,
  dairy,
  open,
}) => {
  const portal = await open(dairy.dispatcher);
  const phone = await open(dairy.hauler);
  await expect
    .poll(() => phone.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");

  appendFileSync(
    join(copy, "index.html"),
    '<meta name="build" content="newer">',
  );
  rmSync(join(copy, "service-worker.js"));
  execFileSync(process.execPath, [inFrontend("offline/write.mjs"), copy]);

  await phone.reload();
  const offer = phone.getByRole("button", {
    name: /Milkshed has been updated/,
  });
  await offer.waitFor({ timeout: 60_000 });
  await phone.context().setOffline(true);
  await offer.click();
  await expect(phone.locator('meta[name="build"]')).toBeAttached();
  await expect(
    phone.getByRole("button", { name: "Start shift" }),
  ).toBeVisible();

  expect(
    await portal.evaluate(
      async () => (await navigator.serviceWorker.getRegistrations()).length,
    ),
  ).toBe(0);
});
