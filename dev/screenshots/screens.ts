import type { Browser, Page } from "@playwright/test";
import { runs } from "../demo/dairy";
import { dispatcher, testHauler } from "../demo/people";
import { submitSignIn } from "../sign-in-page";

const VIEWPORT_HEIGHT = 844;
/** Long enough for a toast to disappear and for live data to arrive. */
const SETTLE_MS = 7000;

async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).click();
}

async function fillFields(
  page: Page,
  values: Record<string, string>,
): Promise<void> {
  for (const [name, value] of Object.entries(values))
    await page.getByRole("textbox", { name }).first().fill(value);
}

async function moveToFarm(page: Page, farmName: string): Promise<void> {
  const farm = runs
    .flatMap((run) => run.farms)
    .find(({ name }) => name === farmName);
  if (!farm) throw new Error(`The demo dairy has no farm named ${farmName}.`);
  await page
    .context()
    .setGeolocation({ latitude: farm.lat, longitude: farm.lng });
}

/** Opens the ticket form of the route's next stop, and fills it without saving. */
async function fillNextTicket(
  page: Page,
  farmName: string,
  values: Record<string, string>,
): Promise<void> {
  // Waits for the previous ticket to be saved, so that it keeps its own position.
  await page.getByRole("button", { name: "Start pickup" }).waitFor();
  await moveToFarm(page, farmName);
  await clickButton(page, "Start pickup");
  await fillFields(page, { "Milk temperature": "3.4", ...values });
}

export async function captureHaulerScreens(
  browser: Browser,
  baseURL: string,
): Promise<Record<"today" | "route" | "pickup" | "loadAtNight", Buffer>> {
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: VIEWPORT_HEIGHT },
    permissions: ["geolocation"],
  });
  await moveToFarm(page, "Birch Hollow Farm");
  await page.goto("/sign-in");
  await submitSignIn(page, testHauler);

  await clickButton(page, "Start shift");
  await page.getByRole("combobox").selectOption({ label: "Truck 12" });
  const lastReading = await page.getByText(/^[\d,]+ mi$/).innerText();
  await fillFields(page, {
    "Starting odometer": lastReading.replace(" mi", ""),
  });
  await clickButton(page, "Start shift");

  await fillNextTicket(page, "Birch Hollow Farm", {
    "Stick reading": "33",
    "Sample vial": "S-90415",
  });
  await clickButton(page, "Save ticket");
  await fillNextTicket(page, "Stone Fence Dairy", {
    "Stick reading": "32",
    "32nds": "17",
    "Sample vial": "S-90416",
  });
  const pickup = await captureScreen(page);
  await clickButton(page, "Save ticket");
  const today = await captureScreen(page);

  await moveToFarm(page, "Maple Run Farm");
  await page.getByRole("tab", { name: "Route" }).click();
  const route = await captureScreen(page);

  await page.emulateMedia({ colorScheme: "dark" });
  await page.getByRole("tab", { name: "Load" }).click();
  return { today, route, pickup, loadAtNight: await captureScreen(page) };
}

export async function captureOfficeScreens(
  browser: Browser,
  baseURL: string,
): Promise<Record<"map" | "tickets", Buffer>> {
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 1400, height: VIEWPORT_HEIGHT },
  });
  await page.goto("/sign-in");
  await submitSignIn(page, dispatcher);

  await page.getByRole("button", { name: "Lee Xiong" }).first().click();
  const map = await captureScreen(page);

  await page.getByRole("link", { name: "Tickets" }).click();
  await page.getByRole("row").nth(1).click();
  return { map, tickets: await captureScreen(page) };
}
