import type { Page } from "@playwright/test";
import { pullMessages } from "@milkshed/domain/endpoints/messages";
import { addHistory } from "../../dev/message-history";
import { write } from "../support/messages";
import { expect, expectAccessible, test } from "./fixtures";
import { openTab } from "./hauler-steps";

const bubbles = (page: Page) => page.getByRole("article");
const bubble = (page: Page, text: string) =>
  bubbles(page).filter({ has: page.getByText(text, { exact: true }) });
const composer = (page: Page) =>
  page.getByRole("textbox", { name: "Message", exact: true });
const toast = (page: Page, name: RegExp) =>
  page.getByRole("status").getByRole("button", { name });

async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(bubble(page, text)).toBeVisible();
}

test("a dispatcher's message raises a banner, and shows as read once the hauler opens it", async ({
  dairy,
  open,
}) => {
  const [phone, desk] = await Promise.all([
    open(dairy.hauler),
    open(dairy.dispatcher),
  ]);
  await openTab(phone, "Messages");
  await expect(phone.getByText("No messages yet")).toBeVisible();
  await openTab(phone, "Today");
  await desk.getByRole("link", { name: /Messages/ }).click();
  await desk.getByRole("button", { name: /Harper Hauler/ }).click();
  await composer(desk).fill("Go to plant B");
  await composer(desk).press("Enter");

  await expect(toast(phone, /Go to plant B/)).toBeVisible();
  await expect(bubble(desk, "Go to plant B")).toContainText("Sent");
  await toast(phone, /Go to plant B/).click();
  await expect(bubble(phone, "Go to plant B")).toContainText("Drew Dispatch");
  await expect(bubble(desk, "Go to plant B")).toContainText("Read");

  await desk.getByRole("link", { name: /Live map/ }).click();
  await phone.getByRole("button", { name: "Got it" }).dblclick();
  await expect(desk.getByRole("link", { name: /Messages/ })).toContainText("1");
  await expect(bubble(phone, "Got it")).toContainText("Sent");
  await toast(desk, /Got it/).click();
  await expect(bubble(phone, "Got it")).toContainText("Read");
  await expect(desk.getByRole("link", { name: /Messages/ })).not.toContainText(
    "1",
  );
  await Promise.all([expectAccessible(phone), expectAccessible(desk)]);
});

test("messages written offline on both sides outlive a reload and arrive once, in order", async ({
  dairy,
  open,
}) => {
  const [phone, desk] = await Promise.all([
    open(dairy.hauler),
    open(dairy.dispatcher),
  ]);
  await openTab(phone, "Messages");
  await desk.goto(`/office/messages?hauler=${dairy.hauler.user.id}`);
  const sides = Object.entries({ Cab: phone, Desk: desk });

  for (const [side, page] of sides) {
    await expect(composer(page)).toBeVisible();
    await page.context().setOffline(true);
    for (const n of [1, 2, 3]) await send(page, `${side} ${n}`);
    await composer(page).fill("Half typed");
    // The page can load again while its messages still cannot leave.
    await page.context().route("**/sync/messages", (route) => route.abort());
    await page.context().setOffline(false);
  }
  for (const [, page] of sides) {
    await page.reload();
    await expect(bubbles(page).filter({ hasText: "Sending" })).toHaveCount(3);
    await expect(composer(page)).toHaveValue("Half typed");
    await page.context().setOffline(true);
  }
  for (const [, page] of sides) {
    await page.context().unrouteAll();
    await page.context().setOffline(false);
  }

  for (const [, page] of sides) {
    await expect(bubbles(page).filter({ hasText: "Read" })).toHaveCount(3);
    for (const [side] of sides) {
      const newestFirst = [3, 2, 1].map((n) => `${side} ${n}`);
      await expect(bubbles(page).filter({ hasText: side })).toContainText(
        newestFirst,
      );
    }
    await expect(bubbles(page)).toHaveCount(6);
  }
});

test("a message is read only once it has been on screen with the app in front", async ({
  server,
  dairy,
  open,
}) => {
  const { dispatcher, hauler } = dairy;
  const unread = async () =>
    (await hauler.call(pullMessages, { query: {} })).messages
      .filter(({ readAt }) => !readAt)
      .map(({ body }) => body);
  await addHistory(server.db, dispatcher, hauler, 60, { readAt: null });
  const phone = await open(hauler);
  const setVisibility = (value: string) =>
    phone.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);

  await openTab(phone, "Messages");
  await expect.poll(unread).not.toContain("Note 60");
  expect(await unread()).toContain("Note 50");

  await setVisibility("hidden");
  await write(dispatcher, hauler, "While locked");
  await expect(toast(phone, /While locked/)).toBeVisible();
  await expectAccessible(phone);
  expect(await unread()).toContain("While locked");
  await setVisibility("visible");
  await expect.poll(unread).not.toContain("While locked");

  await expect(async () => {
    await phone.getByRole("button", { name: "Show unread" }).click();
    expect(await unread()).not.toContain("Note 1");
  }).toPass();
  expect(await unread()).toContain("Note 45");
});

test("a message raises the browser's notification, and a click on it opens the thread", async ({
  dairy,
  open,
}) => {
  const phone = await open(dairy.hauler, { permissions: ["notifications"] });
  const shown = await phone.evaluateHandle(() => {
    const all: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        all.push(this);
      }
    };
    return all;
  });
  await openTab(phone, "Messages");
  await expect(phone.getByText("No messages yet")).toBeVisible();
  await openTab(phone, "Today");
  await phone.getByRole("button", { name: "Start shift" }).click();

  await write(dairy.dispatcher, dairy.hauler, "Take truck 9");
  await expect
    .poll(() =>
      shown.evaluate((all) => all.map(({ title, body }) => [title, body])),
    )
    .toEqual([["Drew Dispatch", "Take truck 9"]]);
  await shown.evaluate(([first]) => first.dispatchEvent(new Event("click")));
  await expect(bubble(phone, "Take truck 9")).toBeVisible();
});

test("the office finds a hauler by name, and writes to everyone on shift", async ({
  server,
  dairy,
  open,
}) => {
  await server.addUser("hauler", "Zoë Müller");
  await dairy.startLoad();
  const desk = await open(dairy.dispatcher);
  const haulers = desk
    .getByRole("group", { name: "Haulers" })
    .getByRole("button");
  await desk.getByRole("link", { name: /Messages/ }).click();

  await desk
    .getByRole("button", { name: "Write to everyone on shift" })
    .click();
  await desk.getByLabel("Message to everyone").fill("Ice on <b>County K</b>");
  await desk.getByRole("button", { name: "Send to everyone" }).click();
  await expect(
    desk.getByText("Sent to 1 hauler", { exact: true }),
  ).toBeVisible();
  await expect(haulers).toContainText([
    "You: Ice on <b>County K</b>",
    "No messages yet",
  ]);

  await desk.getByRole("searchbox").fill("muller");
  await expect(haulers).toHaveText([/Zoë Müller/]);
});
