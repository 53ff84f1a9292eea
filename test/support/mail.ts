import { setTimeout } from "node:timers/promises";
import type { Mail } from "@milkshed/backend/services";

/** Waits for the next mail to an address, takes it out of the mailbox, and gives its code. */
export async function takeCode(
  mailbox: Pick<Mail, "to" | "text">[],
  address: string,
): Promise<string> {
  for (let polls = 0; polls < 1500; polls++) {
    const index = mailbox.findIndex(({ to }) => to === address);
    if (index >= 0)
      return mailbox.splice(index, 1)[0].text.match(/^\d{8}\b/m)[0];
    await setTimeout(20);
  }
  throw new Error(`No mail came for ${address}`);
}
