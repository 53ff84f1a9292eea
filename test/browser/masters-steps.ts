import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { button } from "./hauler-steps";

export async function openPortalPage(page: Page, name: string) {
  await page.getByRole("navigation").getByRole("link", { name }).click();
}

export async function openMasters(
  page: Page,
  tab: "Producers" | "Tanks" | "Plants" | "Trucks" | "Users" | "Dairy",
) {
  await openPortalPage(page, "Masters");
  await page
    .getByRole("button", { name: new RegExp(`^${tab}( [\\d,]+)?$`) })
    .click();
}

export const getRow = (page: Page, text: string) =>
  page.getByRole("row").filter({ hasText: text });

/** Fills the open sheet's fields, by their labels. */
export async function fillSheet(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) {
    const field = page.getByRole("dialog").getByLabel(label, { exact: true });
    const isList = await field.evaluate((node) => node.matches("select"));
    await (isList ? field.selectOption({ label: value }) : field.fill(value));
  }
}

export async function submitSheet(page: Page, name: string | RegExp = /^Save/) {
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function chooseFile(
  page: Page,
  text: string,
  name = "upload.csv",
) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (file|another)/ }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
}

export async function addMaster(
  page: Page,
  tab: "Producers" | "Plants" | "Trucks" | "Users",
  fields: Record<string, string>,
) {
  await openMasters(page, tab);
  await button(page, `Add ${tab.toLowerCase().slice(0, -1)}`).click();
  await fillSheet(page, fields);
  await submitSheet(page);
}

export async function nameDairy(page: Page, fields: Record<string, string>) {
  await openMasters(page, "Dairy");
  await button(page, "Edit settings").click();
  await fillSheet(page, fields);
  await submitSheet(page);
}

export async function importFarms(page: Page, csv: string) {
  await openMasters(page, "Producers");
  await button(page, "Import CSV").click();
  await chooseFile(page, csv);
  await submitSheet(page, "Import all");
}

export async function uploadChart(page: Page, barcode: string, csv: string) {
  await openMasters(page, "Tanks");
  await getRow(page, barcode).click();
  await button(page, "Upload chart").click();
  await chooseFile(page, csv);
  await submitSheet(page);
}

/** Clicks the button called `name` and returns the bytes of the file that it downloads. */
export async function downloadFile(page: Page, name: string) {
  const download = page.waitForEvent("download");
  await button(page, name).click();
  return readFile(await (await download).path());
}
