import type { Point } from "@milkshed/domain/geo";
import type { Message } from "@milkshed/domain/records/message";
import type { StoreApi } from "zustand";
import type { Fix, LocationPermission } from "@/services/location";
import type { DeviceServices } from "@/services/services";
import type { HaulSync } from "@/sync/haulSync";

/** Follows the truck for as long as a shift is open. */
export interface Tracker {
  store: StoreApi<{
    permission: LocationPermission;
    fix: Fix | null;
    suggestPower: boolean;
  }>;
  /** Where the truck is, if a recent fix says. It never waits. */
  position(): Point | null;
  /** Stores the pings that these fixes are due. */
  take(fixes: Fix[]): Promise<void>;
  requestPermission(): Promise<LocationPermission>;
  dismissPowerSuggestion(): void;
  stop(): void;
}

export interface ThreadMessage extends Message {
  state: "sending" | "sent" | "read";
}

/** The hauler's thread with the office. */
export interface Messenger {
  /** `messages` is the newest stretch of the thread, oldest first. */
  store: StoreApi<{
    messages: ThreadMessage[];
    unread: number;
    hasEarlier: boolean;
    /** False on a new phone until the newest page has come. */
    loaded: boolean;
  }>;
  send(body: string): Promise<void>;
  markRead(ids: string[]): Promise<void>;
  loadEarlier(): Promise<void>;
  /** Fetches what was missed, and raises a notification for it. It never rejects. */
  catchUp(): Promise<void>;
  /** Reports each new message from the office, until the returned function is called. */
  onIncoming(listener: (message: Message) => void): () => void;
  stop(): void;
}

/** All that a hauler's screens and the location task work through. */
export interface HaulerRuntime
  extends
    HaulSync,
    Pick<DeviceServices, "newId" | "scanner" | "notifications"> {
  tracker: Tracker;
  messenger: Messenger;
  /** For the location task: sends what is waiting and fetches messages, but pulls the rest only once a minute. */
  syncInBackground(): Promise<void>;
}
