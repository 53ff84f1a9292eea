import type { ServerFrame } from "@milkshed/domain/events";
import type { OperationReply } from "@milkshed/domain/operations";
import type { Transaction } from "../db/database";
import type { Actor } from "../http/context";

/** The circumstances in which one operation is applied. */
export interface Work {
  tx: Transaction;
  author: Actor;
  now: string;
  /** When the operation first arrived, which for a held one is before now. */
  receivedAt: string;
  /** Set while the office releases a held operation. */
  release?: { withoutSample?: boolean };
}

export interface Applied {
  reply: OperationReply;
  /** Whose haul was changed. */
  haulerId: string;
  /** Something that the office should hear at once. */
  news?: ServerFrame;
}

export function byOffice({ author }: Pick<Work, "author">): boolean {
  return author.role !== "hauler";
}

/** Whether the office stands behind the operation, as its author or by releasing it. */
export function officeBacks(work: Work): boolean {
  return byOffice(work) || work.release !== undefined;
}
