import type { Page } from "@playwright/test";

export interface Credentials {
  email: string;
  password: string;
}

/** Submits the Sign-in form that `page` shows, and waits for the redirect to the role's start page. */
export async function submitSignIn(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.waitForURL(/\/(hauler|office)/);
}
