import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Endpoint } from "@milkshed/domain/endpoints/endpoint";
import { WebSocket } from "ws";
import { createRuntime } from "@/runtime/createRuntime";
import type { HaulerRuntime } from "@/runtime/haulerRuntime";
import type { Runtime } from "@/runtime/runtime";
import { httpServer } from "@/services/httpServer";
import type { LocalDatabase } from "@/services/localDatabase";
import { ServerError, type ServerService } from "@/services/server";
import { serverSignIn } from "@/services/serverSignIn";
import type { DeviceServices } from "@/services/services";
import { socketRealtime } from "@/services/socket";
import type { Tokens } from "@/services/tokenVault";
import { openSqlite } from "./sqlite";

export interface Call {
  endpoint: Endpoint;
  input: { body?; query? };
  token?: string;
}

/** Stands between a phone and its server. `send` makes the real request. */
export type Link = (
  call: Call,
  send: (call: Call) => Promise<unknown>,
) => Promise<unknown>;

export const noSignal = () =>
  new ServerError(0, { code: "offline", message: "No signal" });
export const clearLink: Link = (call, send) => send(call);
export const deadLink: Link = () => Promise.reject(noSignal());

const nothing = async () => undefined;
const unwatched = () => () => undefined;

/** Node throws an error event that nobody listens for. A phone does not. */
class PhoneSocket extends WebSocket {
  constructor(address: string) {
    super(address);
    this.on("error", nothing);
  }
}

const hardware = {
  newId: randomUUID,
  location: {
    getPermission: async () => "always",
    start: nothing,
    stop: nothing,
  },
  notifications: { show: nothing },
  battery: { watch: unwatched },
} as unknown as DeviceServices;

/**
 * The app's real runtime with no screens: real HTTP, and a SQLite file that outlives each run of the app.
 * It has a live socket only when asked, so that nothing but a test sets its sync going.
 */
export function createPhone(
  url: string,
  { socket = false, fsync = true } = {},
) {
  if (socket) globalThis.WebSocket ??= PhoneSocket as never;
  const directory = mkdtempSync(join(tmpdir(), "milkshed-phone-"));
  const settings = new Map<string, string>();
  const watchers = new Set<(online: boolean) => void>();
  let end = nothing;

  const phone = {
    link: clearLink,
    timeoutMs: undefined as number | undefined,
    /** Runs before each SQL statement. Throw from it to fail the statement. */
    onStatement: (_statement: string): unknown => undefined,
    keychain: { tokens: null as Tokens | null, locked: false },
    crashes: [] as Error[],
    runtime: undefined as Runtime,
    hauler: undefined as HaulerRuntime,
    database: undefined as LocalDatabase,
    clockOffset: 0,
    now: () => Date.now() + phone.clockOffset,
    haul: () => phone.hauler.haul.getState(),
    queue: () => phone.hauler.queue.getState(),
    sync: () => phone.hauler.syncNow(),
    reportNetwork: (online: boolean) =>
      watchers.forEach((watcher) => watcher(online)),

    /** Kills the app, if it is running, with no chance to finish anything. Then opens it. */
    async restart() {
      await end();
      launch();
      phone.hauler = await phone.runtime.hauler();
    },

    async signIn({ email, password }) {
      await phone.runtime.session.signIn(email, password);
      phone.hauler = await phone.runtime.hauler();
      await phone.sync();
    },

    async dispose() {
      await end();
      rmSync(directory, { recursive: true, force: true });
    },
  };

  function keychain() {
    if (phone.keychain.locked) throw new Error("The keychain is locked.");
    return phone.keychain;
  }

  const vault = {
    usesCookie: false,
    read: async () => keychain().tokens,
    write: async (tokens) => void (keychain().tokens = tokens),
    clear: async () => void (keychain().tokens = null),
  };
  const storage = {
    getItem: async (key) => settings.get(key) ?? null,
    setItem: async (key, text) => void settings.set(key, text),
  };
  const connectivity = {
    watch(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };

  function launch() {
    let alive = true;
    const file = openSqlite(join(directory, "milkshed.db"), { fsync });
    const watched = (run) => async (statement: string, values?: unknown) => {
      if (alive) await phone.onStatement(statement);
      return run(statement, values);
    };
    const send = ({ endpoint, input, token }: Call) =>
      httpServer(url, phone.timeoutMs).call(endpoint, input as never, token);
    const server = {
      call: (endpoint, input, token) =>
        (alive ? phone.link : deadLink)(
          { endpoint, input, token } as Call,
          send,
        ),
    } as ServerService;

    const runtime = createRuntime({
      server,
      connectivity,
      signIn: serverSignIn({ server, vault, storage, connectivity }),
      realtime: socket
        ? socketRealtime(url)
        : { connect: () => ({ send: nothing, close: nothing }) },
      now: phone.now,
      crashReports: { record: (error) => alive && phone.crashes.push(error) },
      loadDevice: async () => ({
        ...hardware,
        openDatabase: async () => ({
          exec: watched(file.exec),
          query: watched(file.query),
        }),
      }),
    });
    Object.assign(phone, { runtime, database: file });
    end = async () => {
      alive = false;
      file.close();
      watchers.clear();
      await runtime.stop();
    };
  }

  launch();
  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
