import type { WebSocket } from "@fastify/websocket";
import type { ServerFrame } from "@milkshed/domain/events";
import { Refusal } from "@milkshed/domain/refusals";
import {
  closeCodes,
  HEARTBEAT_INTERVAL,
  MAX_FRAMES_PER_HEARTBEAT,
} from "@milkshed/domain/socket";
import type { FastifyBaseLogger } from "fastify";
import * as z from "zod";

const heartbeat: ServerFrame = { type: "heartbeat", data: {} };
const frameSchema = z.object({ type: z.string(), data: z.unknown() });

function isSendersFault(error: unknown): boolean {
  return [Refusal, z.ZodError, SyntaxError].some(
    (kind) => error instanceof kind,
  );
}

/** Runs one socket: its heartbeat, its rate limit, and its frames in the order they came. */
export function attend(
  socket: WebSocket,
  log: FastifyBaseLogger,
  handle: (frame: z.infer<typeof frameSchema>) => Promise<unknown>,
): void {
  let answered = true;
  let frames = 0;
  let handled: Promise<unknown> = Promise.resolve();

  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    frames = 0;
    // Clients answer a ping by themselves, but their scripts never see it. So they get a frame too.
    socket.ping();
    socket.send(JSON.stringify(heartbeat));
  }, HEARTBEAT_INTERVAL);

  socket.on("pong", () => (answered = true));
  socket.once("close", () => clearInterval(timer));
  socket.on("message", (bytes) => {
    if (socket.readyState !== socket.OPEN) return;
    if (++frames > MAX_FRAMES_PER_HEARTBEAT)
      return socket.close(closeCodes.tooManyFrames);
    handled = handled
      .then(() => handle(frameSchema.parse(JSON.parse(bytes.toString()))))
      .catch((error: unknown) => {
        if (!isSendersFault(error))
          log.error({ err: error }, "A socket frame failed");
      });
  });
  socket.send(JSON.stringify(heartbeat));
}
