import type { Readable } from "node:stream";
import type {
  Endpoint,
  ParsedOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import type { Role } from "@milkshed/domain/records/user";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Realtime } from "../realtime/publisher";
import type { Services } from "../services";

/** The signed-in user behind a request. */
export interface Actor {
  id: string;
  role: Role;
}

/** An actor, with the session that their token belongs to. */
export interface Bearer extends Actor {
  sessionId: string;
}

type ActorOf<E extends Endpoint> = E["access"] extends "public" ? null : Bearer;

export type Call<E extends Endpoint> = ParsedOf<E> & {
  actor: ActorOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export type Handler<E extends Endpoint> = (
  call: Call<E>,
) => Promise<E["reply"] extends "csv" ? Readable | string : ReplyOf<E>>;

export interface ServeOptions<E extends Endpoint> {
  /** Called when the body fails its schema. It gives the reply to send, or null to refuse as usual. */
  onInvalid?: (
    actor: ActorOf<E>,
    rawBody: unknown,
  ) => Promise<ReplyOf<E> | null>;
  /** Overrides MAX_REQUESTS_PER_MINUTE for this endpoint. */
  maxRequestsPerMinute?: number;
}

/** Serves an endpoint. Its role and input are checked before the handler runs; ownership is the handler's job. */
export type Serve = <E extends Endpoint>(
  endpoint: E,
  handler: Handler<E>,
  options?: ServeOptions<E>,
) => void;

/** What each subject's routes are built from. */
export interface Context extends Services, Realtime {
  serve: Serve;
  mapTileUrl?: string;
  mapAttribution?: string;
}
