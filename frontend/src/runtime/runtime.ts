import type { ClientFrame, ServerEvents } from "@milkshed/domain/events";
import type { User } from "@milkshed/domain/records/user";
import type { StoreApi } from "zustand";
import type { CallServer } from "@/services/server";
import type { Services } from "@/services/services";
import type { HaulerRuntime } from "./haulerRuntime";

export interface SessionState {
  /** False until the cached session has been looked for. */
  ready: boolean;
  user: User | null;
  /** True when the server ended the session, so that Sign-in can say why it is back. */
  expired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Looks for the cached session. It is safe to call again, and from the location task. */
  restore(): Promise<User | null>;
  /** After `restore` has resolved, false if storage could not be read. */
  isRestored(): boolean;
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  /** Runs a call with this user's token, refreshing once after a 401. It fails if they are no longer the one signed in. */
  withToken<Result>(
    userId: string,
    call: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
}

/** Live events for the signed-in user, over a socket that reconnects by itself. */
export interface LiveEvents {
  store: StoreApi<{ connected: boolean }>;
  on<Type extends keyof ServerEvents>(
    type: Type,
    listener: (data: ServerEvents[Type]) => void,
  ): () => void;
  /** Called on each connection, to catch up on what was missed. */
  onConnect(listener: () => void): () => void;
  /** Best effort: dropped when there is no connection. */
  send(frame: ClientFrame): void;
  stop(): void;
}

/** One for each running app, shared by the screens and the location task. */
export interface Runtime {
  services: Services;
  session: Session;
  live: LiveEvents;
  callAs(userId: string): CallServer;
  /** Sends a failure's place and code, and nothing else of it, to the crash reports. */
  report(place: string, error: unknown): void;
  /** The signed-in hauler's side of the app, opened once. Null when no hauler is signed in. */
  hauler(): Promise<HaulerRuntime | null>;
  /** Stops every timer and connection. */
  stop(): Promise<void>;
}
