import { closeCodes } from "@milkshed/domain/socket";
import type { WebSocket } from "@fastify/websocket";
import type { Actor } from "../http/context";
import type { FrameNotice } from "./notices";
import type { SignOut } from "./publisher";

export interface SocketUser extends Actor {
  sessionId?: string;
}

interface Member {
  socket: WebSocket;
  user: SocketUser;
}

/** This process's open sockets, found by audience. */
export class Sockets {
  private readonly office = new Set<Member>();
  private readonly haulers = new Set<Member>();
  private readonly byUser = new Map<string, Set<Member>>();

  add(socket: WebSocket, user: SocketUser): void {
    const member = { socket, user };
    const side = user.role === "hauler" ? this.haulers : this.office;
    const own = this.byUser.get(user.id) ?? new Set();
    side.add(member);
    this.byUser.set(user.id, own.add(member));
    socket.once("close", () => {
      side.delete(member);
      own.delete(member);
      if (own.size === 0) this.byUser.delete(user.id);
    });
  }

  deliver({ to, frame }: FrameNotice): void {
    const members = new Set([
      ...(to.office ? this.office : []),
      ...(to.haulers ? this.haulers : []),
      ...(to.userIds ?? []).flatMap((id) => [...(this.byUser.get(id) ?? [])]),
    ]);
    if (members.size === 0) return;
    const text = JSON.stringify(frame);
    for (const { socket } of members) socket.send(text);
  }

  signOut({ userId, sessionId }: SignOut): void {
    for (const { socket, user } of this.byUser.get(userId) ?? []) {
      if (!sessionId || sessionId === user.sessionId)
        socket.close(closeCodes.tokenRefused);
    }
  }

  closeAll(): void {
    for (const { socket } of [...this.office, ...this.haulers])
      socket.close(closeCodes.tryAgainLater);
  }
}
