import type { User } from "@milkshed/domain/records/user";
import type { CallServer } from "@/services/server";
import type { LocalStore } from "@/storage/localStore";
import type { Ledger } from "./ledger";

/** What every part of the sync works with. */
export interface SyncContext {
  user: User;
  store: LocalStore;
  ledger: Ledger;
  call: CallServer;
  now(): number;
  newId(): string;
  /** Reports a failure, unless it is only a lack of signal. */
  report(place: string, error: unknown): void;
}
