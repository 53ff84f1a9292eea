import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";
import { submitSignIn } from "../../dev/sign-in-page";
import { farmSpot, setUpDairy, type TestDairy } from "../support/dairy";
import { startServer, type TestServer, type TestUser } from "../support/server";

const webRoot =
  process.env.WEB_ROOT ??
  fileURLToPath(new URL("../../frontend/dist", import.meta.url));

const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  permissions: ["geolocation"],
  geolocation: { latitude: farmSpot.lat, longitude: farmSpot.lng },
};
const desk = { viewport: { width: 1440, height: 860 } };

/** Fails on a serious or critical accessibility violation on what the page now shows. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect(
    serious.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
    ),
  ).toEqual([]);
}

function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on("weberror", (error) => faults.push(String(error.error().stack)));
  context.on("console", (message) => {
    // Chromium itself logs each refused or offline request, which the app handles.
    const fromNetwork =
      /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === "error" && !fromNetwork) faults.push(message.text());
  });
  context.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== "127.0.0.1")
      faults.push(`Request to ${hostname}`);
  });
}

export const test = base.extend<{
  serverOptions: object;
  server: TestServer;
  dairy: TestDairy;
  /** Opens a browser of its own, signed in: a phone for a hauler, a desk for the office. With null, Sign-in. */
  open: (
    who: TestUser | null,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startServer({ webRoot, ...serverOptions });
    await provide(server);
    await server.stop();
  },

  dairy: async ({ server }, provide) => provide(await setUpDairy(server)),

  open: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (who, options) => {
      const context = await browser.newContext({
        baseURL: server.url,
        reducedMotion: "reduce",
        // Far from the dairy's zone, so that a date in the browser's own would show.
        timezoneId: "Asia/Tokyo",
        ...(who && who.user.role !== "hauler" ? desk : phone),
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, faults);
      const page = await context.newPage();
      await page.goto("/sign-in");
      if (who) await submitSignIn(page, who.login);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect, submitSignIn as signInAs };
