import type { Operation } from "@milkshed/domain/operations";
import type { Delivery } from "@milkshed/domain/records/delivery";
import type { Load } from "@milkshed/domain/records/load";
import type {
  Dairy,
  Plant,
  Producer,
  Route,
  Truck,
} from "@milkshed/domain/records/masters";
import type { MessageInput } from "@milkshed/domain/records/message";
import type { Shift } from "@milkshed/domain/records/shift";
import type { TankHistory } from "@milkshed/domain/records/snapshot";
import type { Ticket } from "@milkshed/domain/records/ticket";
import type { User } from "@milkshed/domain/records/user";
import type { Stop } from "@milkshed/domain/stops";

/** Its total counts held tickets too, since their milk is aboard. */
export interface LoadView extends Load {
  truckId: string;
  capacityLbs: number;
  /** In the order they were saved, voided ones included. */
  tickets: Ticket[];
  deliveries: Delivery[];
}

export interface StopView extends Stop {
  expectedLbs: number | null;
  /** How many active tanks the farm has. */
  tankCount: number;
}

export interface RouteView extends Omit<Route, "stops"> {
  stops: StopView[];
}

/** What the hauler's screens show. */
export interface HaulView {
  /** False on a new phone until its first snapshot and today's masters have come. */
  ready: boolean;
  user: User;
  dairy: Dairy;
  /** The open shift, and its open or delivering load. */
  shift: Shift | null;
  load: LoadView | null;
  /** Recent ones, oldest first. */
  shifts: Shift[];
  loads: LoadView[];
  /** From yesterday to a week ahead, by date and name. */
  routes: RouteView[];
  /** Tickets that the office rejected. */
  returned: Ticket[];
  /** Why the server refused a record whose sync state is "error", by the record's id. */
  refusals: Record<string, string>;
  /** Those named by the routes, tickets and queue, by id. */
  producers: Record<string, Producer>;
  tankHistories: Record<string, TankHistory>;
  /** Deactivated ones included. */
  trucks: Truck[];
  plants: Plant[];
  /** The last reading of each truck, by its id. */
  odometers: Record<string, number>;
  /** What the office changed in the hauler's routes, in words, until dismissed. */
  notices: { id: string; text: string }[];
}

export type Sendable = Operation | { kind: "message"; body: MessageInput };

export type QueueItem = Sendable & {
  queuedAt: number;
  /** True after a 422. A refused item is not sent again. */
  refused: boolean;
  lastError: string | null;
  /** The last error's refusal code, or "offline", "timeout", "bad_reply" or "waiting". */
  errorCode?: string | null;
};

export interface QueueState {
  /** Oldest first. Pings are counted apart. */
  items: QueueItem[];
  pings: { count: number; oldestAt: number | null; lastError: string | null };
  /** Whether the last call reached the server. */
  online: boolean;
  syncing: boolean;
  lastSyncedAt: number | null;
  /** From 0 to 1 while the masters are coming in several pages. */
  mastersProgress: number | null;
}
