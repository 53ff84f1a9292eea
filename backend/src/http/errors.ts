import { Refusal } from "@milkshed/domain/refusals";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { postgresError } from "../db/errors";
import { invalidInput } from "./invalid-input";
import { megabytes } from "./limits";

/** SQLSTATE classes: a value that cannot be stored, a broken constraint, a value past a built-in limit. */
const REFUSED_VALUE = /^(22|23|54)/;
/** A lost connection, no room for another, a restart, a standby, or a database that is missing or closed. */
const SERVER_AWAY = /^(08|53|57|25006|3D000|55000)/;
const NETWORK_DOWN = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/;
/** The driver gives these no code. */
const DRIVER_GAVE_UP =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .+ not queryable)/;

export function databaseIsDown(error: unknown): boolean {
  const state = postgresError(error)?.code;
  if (state) return SERVER_AWAY.test(state);
  if (!(error instanceof Error)) return false;
  const { code = "", syscall, message, cause }: NodeJS.ErrnoException = error;
  return (
    syscall === "connect" ||
    NETWORK_DOWN.test(code) ||
    DRIVER_GAVE_UP.test(message) ||
    databaseIsDown(cause)
  );
}

/** The refusal for an error that the request itself is to blame for. */
function clientFault(
  error: FastifyError,
  request: FastifyRequest,
): Refusal | null {
  const { validation, statusCode = 500 } = error;
  if (validation?.[0]) return invalidInput(validation[0]);
  if (statusCode === 413)
    return new Refusal("too_large", {
      message: `This is too large to send. The limit is ${megabytes(request.routeOptions.bodyLimit)}.`,
    });
  return statusCode < 500 ? new Refusal("unreadable") : null;
}

function unexpected(error: FastifyError, request: FastifyRequest): Refusal {
  request.log.error({ err: error, req: request }, "A request failed");
  if (databaseIsDown(error)) return new Refusal("unavailable");
  // A phone retries a 5xx for ever, so a value that PostgreSQL refuses must not cause one.
  const refusedValue = REFUSED_VALUE.test(postgresError(error)?.code ?? "");
  return new Refusal(refusedValue ? "invalid" : "server_fault");
}

/** Turns every failure into `{code, message}`. */
export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal =
    error instanceof Refusal
      ? error
      : (clientFault(error, request) ?? unexpected(error, request));
  reply
    .status(refusal.status)
    .type("application/json")
    .removeHeader("content-disposition")
    .send(refusal.toBody());
}
