import { v5 } from "uuid";

const NAMESPACE = "6d696c6b-7368-4564-8064-656d6f646179";

/** The same id for the same thing on every run, so that seeding again adds nothing twice. */
export function demoId(...parts: (string | number)[]): string {
  return v5(parts.join("/"), NAMESPACE);
}

/** A number from 0 up to 1 that looks random and is the same on every run. */
export function chance(...parts: (string | number)[]): number {
  return Number.parseInt(demoId(...parts).slice(0, 8), 16) / 2 ** 32;
}
