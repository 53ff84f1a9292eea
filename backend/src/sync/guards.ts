import { Refusal } from "@milkshed/domain/refusals";
import { eq } from "drizzle-orm";
import { operations } from "../db/schema/operations";
import { byOffice, type Work } from "./work";

/** The refusal of an operation that is to run again when a held one is released. */
export class HeldBack extends Refusal {
  readonly waitingOn: string;

  constructor(waitingOn: string) {
    super("parent_held");
    this.waitingOn = waitingOn;
  }
}

/** Why a record that an operation names is not there. */
export async function missingParent(work: Work, id: string): Promise<Refusal> {
  const [parent] = await work.tx
    .select({ state: operations.state })
    .from(operations)
    .where(eq(operations.id, id));
  if (parent?.state === "held") return new HeldBack(id);
  if (parent?.state === "dismissed") return new Refusal("parent_dismissed");
  return new Refusal(byOffice(work) ? "not_found" : "parent_missing");
}

export function unknownMaster(what: string, field: string): Refusal {
  return new Refusal("unknown_master", {
    field,
    message: `The office has no record of this ${what}.`,
  });
}

export function requireOwner(work: Work, haulerId: string): void {
  if (!byOffice(work) && work.author.id !== haulerId)
    throw new Refusal("not_allowed");
}

export function requireReason(reason: string | null | undefined): void {
  if (!reason) throw new Refusal("reason_required", { field: "reason" });
}
