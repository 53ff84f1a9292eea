import { fileURLToPath } from "node:url";
import { openDatabase } from "@milkshed/backend/db/database";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../chromium";
import { simulatedHaulers } from "../demo/dairy";
import { buildDemoApp } from "../dev-api";
import { startFleet } from "../fleet/start-fleet";
import { LOOPBACK } from "../ports";
import { createScratchDatabase } from "../postgres";
import { runCommand } from "../setup-error";
import { saveImageRow } from "./image-row";
import { captureHaulerScreens, captureOfficeScreens } from "./screens";

const webRoot = fileURLToPath(new URL("../../frontend/dist", import.meta.url));

async function saveScreenshots(baseURL: string): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const phone = await captureHaulerScreens(browser, baseURL);
    const portal = await captureOfficeScreens(browser, baseURL);
    const imageRows = {
      overview: [phone.pickup, portal.map],
      hauler: [phone.today, phone.route, phone.pickup, phone.loadAtNight],
      office: [portal.tickets],
    };
    for (const [name, images] of Object.entries(imageRows))
      await saveImageRow(browser, name, images);
  } finally {
    await browser.close();
  }
}

// Retakes docs/images from the production web build, on a scratch copy of the demo dairy.
runCommand(async () => {
  const database = await createScratchDatabase();
  const db = openDatabase(database.url);
  const app = await buildDemoApp(db, { webRoot });
  const url = await app.listen({ host: LOOPBACK, port: 0 });
  const fleet = await startFleet({ url, logins: simulatedHaulers });
  try {
    await saveScreenshots(url);
  } finally {
    await fleet.stop();
    await app.close();
    await db.$client.end();
    await database.drop();
  }
});
