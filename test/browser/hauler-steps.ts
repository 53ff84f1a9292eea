import { expect, type Page } from "@playwright/test";

/** The screen in front. Tabs that are out of sight stay in the page, so text is looked for in here. */
export const onScreen = (page: Page) => page.getByRole("main");

export const button = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true });

export const textbox = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

export const title = (page: Page, name: string) =>
  page.getByRole("heading", { name, exact: true, level: 1 });

export async function openTab(
  page: Page,
  name: "Today" | "Route" | "Load" | "Messages" | "Settings",
) {
  await page.getByRole("tab", { name }).click();
}

/** From Today, and back to it. */
export async function startShift(
  page: Page,
  { truck = "Truck T12", odometer = "1000" } = {},
) {
  await button(page, "Start shift").click();
  await page
    .getByRole("combobox", { name: "Truck" })
    .selectOption({ label: truck });
  await textbox(page, "Starting odometer").fill(odometer);
  await button(page, "Start shift").click();
  await expect(onScreen(page)).toContainText(`On shift · ${truck}`);
}

/** Fills the open ticket form and saves it. */
export async function enterTicket(
  page: Page,
  { reading, temperature = "3.5", sample },
) {
  await textbox(page, "Stick reading").fill(String(reading));
  await textbox(page, "Milk temperature").fill(temperature);
  await textbox(page, "Sample vial").fill(sample);
  await button(page, "Save ticket").click();
  await expect(title(page, "Pickup ticket")).toBeHidden();
}

/** A ticket at the next stop, from Today or Route. */
export async function pickUpNext(
  page: Page,
  ticket: Parameters<typeof enterTicket>[1],
) {
  await page.getByRole("button", { name: "Start pickup" }).click();
  await enterTicket(page, ticket);
}

/** Fills the Delivery form. Without a plant it keeps the route's usual one. */
export async function enterDelivery(page: Page, { plant = "", lbs }) {
  if (plant)
    await page
      .getByRole("combobox", { name: "plant" })
      .selectOption({ label: plant });
  await textbox(page, "Scale weight").fill(String(lbs));
}

/** Works the slider by keyboard, which leads to Today. */
export async function confirmDelivery(page: Page) {
  await button(page, "Slide to confirm").press("Enter");
  await expect(onScreen(page)).toContainText("On shift");
}

/** Delivers the whole open load, from any tab. */
export async function deliver(
  page: Page,
  delivery: Parameters<typeof enterDelivery>[1],
) {
  await openTab(page, "Load");
  await button(page, "Deliver").click();
  await enterDelivery(page, delivery);
  await confirmDelivery(page);
}

/** From any tab to the shift's summary. */
export async function endShift(page: Page, { odometer = "1100" } = {}) {
  await openTab(page, "Today");
  await button(page, "End shift").click();
  await textbox(page, "Ending odometer").fill(odometer);
  await button(page, "End shift").click();
  await expect(title(page, "Shift summary")).toBeVisible();
}
