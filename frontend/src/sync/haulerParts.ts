import type { MessageInput } from "@milkshed/domain/records/message";
import type { Ping } from "@milkshed/domain/records/ping";
import type { User } from "@milkshed/domain/records/user";
import type { Runtime } from "@/runtime/runtime";
import type { DeviceServices } from "@/services/services";
import type { LocalStore, Sql } from "@/storage/localStore";
import type { HaulSync } from "./haulSync";

/** The way into the queue for pings and messages. Each is tried at once, and retried with the rest. */
export interface Outbox {
  /** Commits the pings, and whatever `alongside` writes, in one transaction. */
  queuePings(
    pings: Ping[],
    alongside?: (tx: Sql) => Promise<void>,
  ): Promise<void>;
  /** The message is among the queue's items until the server's copy is in the messages table. */
  queueMessage(message: MessageInput): Promise<void>;
}

/** What the tracker and the messenger are built on. */
export interface HaulerParts {
  runtime: Runtime;
  user: User;
  device: DeviceServices;
  store: LocalStore;
  sync: HaulSync;
  outbox: Outbox;
}
