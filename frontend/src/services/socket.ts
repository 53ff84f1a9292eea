import type { ServerFrame } from "@milkshed/domain/events";
import { closeCodes } from "@milkshed/domain/socket";
import type { RealtimeService } from "./realtime";

/** Live events over the server's WebSocket. */
export function socketRealtime(serverUrl: string): RealtimeService {
  const address = `${serverUrl.replace(/^http/, "ws")}/ws`;
  return {
    connect(accessToken, listener) {
      const socket = new WebSocket(
        `${address}?token=${encodeURIComponent(accessToken)}`,
      );
      socket.onmessage = ({ data }) => {
        const frame: ServerFrame = JSON.parse(data);
        listener.onFrame(frame);
      };
      socket.onclose = ({ code }) =>
        listener.onClose(code === closeCodes.tokenRefused);
      return {
        send(frame) {
          if (socket.readyState === WebSocket.OPEN)
            socket.send(JSON.stringify(frame));
        },
        close: () => socket.close(),
      };
    },
  };
}
