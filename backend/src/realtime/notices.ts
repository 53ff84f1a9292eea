import type { ServerFrame, Topic } from "@milkshed/domain/events";
import type { Audience, SignOut } from "./publisher";

export const CHANNEL = "milkshed";

/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7900;
const MAX_USERS_PER_NOTICE = 100;

export interface FrameNotice {
  to: Audience;
  frame: ServerFrame;
}

/** What API processes tell each other. */
export type Notice = FrameNotice | { signOut: SignOut };

/** Where a client finds what a frame would have told it. */
const topicOfFrame: Record<ServerFrame["type"], Topic[]> = {
  "message.new": ["messages"],
  "message.read": ["messages"],
  "ticket.rejected": ["tickets"],
  "location.update": ["fleet"],
  "stop.skipped": ["routes"],
  changed: [],
  heartbeat: [],
};

/** Leaves one `changed` for each audience and one position for each shift. */
function merged(notices: readonly Notice[]): Notice[] {
  const kept = new Map<unknown, Notice>();
  const topicsFor = new Map<string, Topic[]>();
  for (const notice of notices) {
    if ("signOut" in notice) kept.set(notice, notice);
    else if (notice.frame.type === "location.update")
      kept.set(notice.frame.data.shiftId, notice);
    else if (notice.frame.type === "changed") {
      const key = JSON.stringify(notice.to);
      const topics = [
        ...new Set([
          ...(topicsFor.get(key) ?? []),
          ...notice.frame.data.topics,
        ]),
      ];
      topicsFor.set(key, topics);
      kept.set(key, nudge(notice.to, topics));
    } else kept.set(notice, notice);
  }
  return [...kept.values()];
}

function nudge(to: Audience, topics: Topic[]): FrameNotice {
  return { to, frame: { type: "changed", data: { topics } } };
}

function withSmallAudiences(notice: Notice): Notice[] {
  if ("signOut" in notice) return [notice];
  const { to, frame } = notice;
  if (!to.userIds || to.userIds.length <= MAX_USERS_PER_NOTICE) return [notice];
  const rest = { userIds: to.userIds.slice(MAX_USERS_PER_NOTICE) };
  return [
    {
      to: { ...to, userIds: to.userIds.slice(0, MAX_USERS_PER_NOTICE) },
      frame,
    },
    ...withSmallAudiences({ to: rest, frame }),
  ];
}

function written(notice: Notice): string {
  const json = JSON.stringify(notice);
  return "signOut" in notice || Buffer.byteLength(json) <= MAX_PAYLOAD_BYTES
    ? json
    : JSON.stringify(nudge(notice.to, topicOfFrame[notice.frame.type]));
}

/** Packs notices, in order, into as few NOTIFY payloads as hold them. Each is a JSON array. */
export function toPayloads(notices: readonly Notice[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const json of merged(notices).flatMap(withSmallAudiences).map(written)) {
    const bytes = Buffer.byteLength(json) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(json);
    room -= bytes;
  }
  return payloads.map((items) => `[${items.join()}]`);
}
