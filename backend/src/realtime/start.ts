import websocket, { type WebSocket } from "@fastify/websocket";
import { Refusal } from "@milkshed/domain/refusals";
import { closeCodes, MAX_FRAME_BYTES } from "@milkshed/domain/socket";
import type { FastifyInstance } from "fastify";
import type { Database } from "../db/database";
import { attend } from "./connection";
import { listen } from "./listener";
import { createNotifier } from "./notifier";
import type { FrameHandler, Realtime, SignOut } from "./publisher";
import { Sockets, type SocketUser } from "./sockets";

interface Options {
  db: Database;
  /** Throws a `Refusal` for a token that is no good. */
  authenticate(token: string): Promise<SocketUser>;
}

/** Serves `/ws`, and joins this process to the others through LISTEN/NOTIFY until the app closes. */
export async function startRealtime(
  app: FastifyInstance,
  { db, authenticate }: Options,
): Promise<Realtime> {
  const sockets = new Sockets();
  const notifier = createNotifier(db, app.log);
  const handlers = new Map<string, FrameHandler>();
  let signOuts = 0;
  let listening = false;

  function close(signOut: SignOut | null): void {
    signOuts++;
    if (signOut) sockets.signOut(signOut);
    else sockets.closeAll();
  }

  async function admit(socket: WebSocket, token: string): Promise<void> {
    const before = signOuts;
    const user = await authenticate(token);
    // A sign-out heard during the check may have been this session's.
    if (signOuts !== before) return admit(socket, token);
    if (!listening || socket.readyState !== socket.OPEN)
      return socket.close(closeCodes.tryAgainLater);
    sockets.add(socket, user);
    attend(socket, app.log, async ({ type, data }) =>
      handlers.get(type)?.(data, user),
    );
  }

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // The library has sent its own close frame, and a phone's dropped link is not worth a log line.
    errorHandler: (_error, socket) => socket.terminate(),
    // A phone with no signal would hold up a polite close.
    async preClose() {
      listening = false;
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close();
    },
  });

  app.get<{ Querystring: { token?: unknown } }>(
    "/ws",
    { websocket: true },
    async (socket, request) => {
      // Frames sent straight after opening wait until the token has been checked.
      socket.pause();
      await admit(socket, String(request.query.token)).catch((error) =>
        socket.close(
          error instanceof Refusal && error.status < 500
            ? closeCodes.tokenRefused
            : closeCodes.tryAgainLater,
        ),
      );
      socket.resume();
    },
  );

  const stopListening = await listen(db, app.log, {
    onNotice: (notice) =>
      "signOut" in notice ? close(notice.signOut) : sockets.deliver(notice),
    // A notice is never replayed. Clients catch up from the tables when they reconnect.
    onListening(isListening) {
      listening = isListening;
      close(null);
    },
  });

  app.addHook("onClose", async () => {
    await Promise.all([notifier.stop(), stopListening()]);
  });

  return {
    publish: (to, frame) => notifier.send({ to, frame }),
    closeSockets(signOut) {
      close(signOut);
      notifier.send({ signOut });
    },
    onFrame: (type, handler) => void handlers.set(type, handler),
  };
}
