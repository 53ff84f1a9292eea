import type { Page } from "@playwright/test";
import type { TestDairy } from "../support/dairy";
import { expect } from "./fixtures";
import { button, onScreen, openTab, textbox } from "./hauler-steps";

export const smallChart = [
  { reading: 10, lbs: 1000 },
  { reading: 20, lbs: 2000 },
];

export async function fillTicket(page: Page, boxes: Record<string, string>) {
  for (const [name, text] of Object.entries(boxes))
    await textbox(page, name).fill(text);
}

/** Opens the scanner and gives it a code as a scanner that types would. */
export async function typeScan(page: Page, scanner: string, code: string) {
  await button(page, scanner).click();
  await textbox(page, "Type the code").fill(code);
  await page.keyboard.press("Enter");
}

export async function openTicket(page: Page, farmName: string) {
  await openTab(page, "Load");
  await onScreen(page).getByRole("button", { name: farmName }).click();
}

/** Polls the hauler's tickets as the server has them, oldest first. */
export function expectStored({ hauler }: TestDairy) {
  return expect.poll(
    async () => (await hauler.request("GET", "/sync/snapshot")).body.tickets,
  );
}
