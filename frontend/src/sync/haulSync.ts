import type { LabelKind } from "@milkshed/domain/barcodes";
import type { Operation } from "@milkshed/domain/operations";
import type {
  ChartRow,
  Producer,
  Tank,
} from "@milkshed/domain/records/masters";
import type { StoreApi } from "zustand";
import type { HaulView, QueueState } from "./views";

/** Look-ups in the masters on this phone. None uses the network. */
export interface MasterQueries {
  producer(id: string): Promise<Producer | null>;
  /** Active producers by name or number, whatever the case and accents. At most 50. */
  searchProducers(text: string): Promise<Producer[]>;
  tank(id: string): Promise<Tank | null>;
  /** A farm's active tanks, by name. */
  tanksOf(producerId: string): Promise<Tank[]>;
  tankByBarcode(barcode: string): Promise<Tank | null>;
  /** A tank's current chart, or an older one that a ticket here used. */
  chart(chartId: string): Promise<ChartRow[] | null>;
  /** What on this phone already carries a sample's code: another ticket, queued or not, or a label. */
  sampleOn(
    barcode: string,
    exceptTicketId: string,
  ): Promise<"ticket" | LabelKind | null>;
}

/** Half-typed forms, kept so that they outlive the app. */
export interface Drafts {
  read(key: string): Promise<unknown>;
  write(key: string, draft: unknown): Promise<void>;
  discard(key: string): Promise<void>;
}

/** The hauler's records: written here first, then sent. */
export interface HaulSync {
  /** The server's rows with this phone's unacknowledged operations folded over them. */
  haul: StoreApi<HaulView>;
  queue: StoreApi<QueueState>;
  masters: MasterQueries;
  drafts: Drafts;
  /**
   * Commits the operations, and discards the draft, in one transaction. It resolves once `haul` shows them,
   * and rejects with a sentence if they were not stored. An id that is already here is ignored.
   */
  record(operations: Operation[], draftKey?: string): Promise<void>;
  /** Sends every lane and pulls. It never rejects: failures show in `queue`. */
  syncNow(): Promise<void>;
  /** Leaves a refused item for the office to settle. */
  handToDispatch(id: string): Promise<void>;
  dismissNotice(id: string): Promise<void>;
  /** Deletes what this phone holds. It rejects while any item is unsynced. */
  wipe(): Promise<void>;
  stop(): Promise<void>;
}
