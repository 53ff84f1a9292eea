import { refusals } from "@milkshed/domain/refusals";
import { ServerError } from "@/services/server";
import type { ItemError } from "@/storage/outbox";

export const waiting: ItemError = {
  code: "waiting",
  message: refusals.parent_missing[1],
};

const storageFailed: ItemError = {
  code: "storage",
  message: "This phone could not store the office's reply. Free some space.",
};

/** Failures of the link or the session, which say nothing about the item that met them. */
const outages = [
  "offline",
  "timeout",
  "unavailable",
  "too_many_requests",
  "signed_out",
  "vault_locked",
];

export function isOutage(code: string): boolean {
  return outages.includes(code);
}

export function itemErrorOf(error: unknown): ItemError {
  if (!(error instanceof ServerError)) return storageFailed;
  const { code, message } = error;
  return { code, message: code === "offline" ? "No connection" : message };
}

function wrongReply(): ServerError {
  return new ServerError(0, {
    code: "bad_reply",
    message: "The reply did not come from the office. It will be tried again.",
  });
}

/** Only a reply that names what was sent counts as an acknowledgement. */
export function echoing<Reply extends { id: string }>(
  id: string,
  reply: Reply,
): Reply {
  if (reply.id !== id) throw wrongReply();
  return reply;
}
