import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import type { RefusalBody } from "@milkshed/domain/refusals";

/** The Milkshed server: sync, and every other call. */
export interface ServerService {
  /** Resolves only with a reply that fits the endpoint's schema. Anything else is a `ServerError`. */
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    accessToken?: string,
  ): Promise<ReplyOf<E>>;
}

/** A call as the signed-in user, with one refresh after a 401. */
export type CallServer = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
) => Promise<ReplyOf<E>>;

/** A failed call. Its message is fit to show. */
export class ServerError extends Error {
  /** The HTTP status of a refusal in our server's own words, or 0 when no such reply came. */
  readonly status: number;
  /** A refusal code, or a key of `transportMessages`. */
  readonly code: string;
  readonly field?: string;
  readonly held: boolean;

  constructor(
    status: number,
    { code, message, field, held = false }: RefusalBody,
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
    this.held = held;
  }
}

const transportMessages = {
  offline: "Can’t reach the server. Check your connection.",
  timeout: "The server took too long to answer.",
  bad_reply: "The network gave an answer that was not Milkshed’s.",
  not_loaded:
    "Can’t reach the server. Check your connection, or reload this page.",
};

/** The error for a call that received no valid response. */
export function createTransportError(
  code: keyof typeof transportMessages,
): ServerError {
  return new ServerError(0, { code, message: transportMessages[code] });
}
