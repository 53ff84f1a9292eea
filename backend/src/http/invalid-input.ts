import { Refusal } from "@milkshed/domain/refusals";
import type { FastifySchemaValidationError } from "fastify";

/** Field names that do not read as words once split. */
const spokenNames = new Map([
  ["tempC", "temperature"],
  ["lat", "latitude"],
  ["lng", "longitude"],
  ["at", "time"],
  ["startOdo", "starting odometer"],
  ["endOdo", "ending odometer"],
  ["producerNo", "producer number"],
  ["licenceNo", "licence number"],
]);

function inWords(name: string): string {
  const words =
    spokenNames.get(name) ?? name.replace(/[A-Z]/g, " $&").toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** A schema's complaint as a sentence that names its field. */
export function invalidInput({
  instancePath,
  message,
}: FastifySchemaValidationError): Refusal {
  const path = instancePath.split("/").filter(Boolean);
  const name = path.findLast((part) => !/^\d+$/.test(part));
  const sentence = `${message}`.replace(/\.?$/, ".");
  return new Refusal("invalid", {
    message: name ? `${inWords(name)}: ${sentence}` : sentence,
    field: name && path.join("."),
  });
}
