import type { LabelKind } from "./barcodes";
import { poundsAt } from "./chart";
import { formatLbs, formatMark, formatReading } from "./format";
import type { ChartRow } from "./records/masters";
import type { TicketEntry } from "./records/ticket";
import { type Problem, problem } from "./refusals";
import type { StickUnit } from "./units";

/** The rules that stop a ticket from being saved. The phone, the server and the office all apply them. */

export const MIN_TEMP_C = 0;
export const WARM_TEMP_C = 7;
export const MAX_TEMP_C = 10;

export type TicketField =
  "reading" | "endReading" | "lbs" | "tempC" | "note" | "sampleBarcode";
export type TicketProblem = Problem<TicketField>;

/** What the rules need to know beyond the entry itself. */
export interface TicketFacts {
  chart: readonly ChartRow[];
  stickUnit: StickUnit;
  /** The most pounds that this ticket may hold: see `roomFor`. */
  roomLbs: number;
  /** What else carries the sample's code: another ticket, or a label. */
  sampleOn: "ticket" | LabelKind | null;
}

export interface Weighed {
  /** The pounds taken. */
  lbs: number;
  /** The pounds in the tank at the first reading. */
  tankLbs: number;
}

export interface TicketCheck {
  weighed: Weighed | null;
  problems: TicketProblem[];
}

export function isWarm(tempC: number): boolean {
  return tempC > WARM_TEMP_C;
}

function offChart(
  field: TicketField,
  { chart, stickUnit }: TicketFacts,
): TicketProblem {
  const first = chart[0];
  const last = chart.at(-1);
  if (!first || !last) return problem(field, "no_chart");
  const range = `${formatMark(first.reading, stickUnit)} to ${formatReading(last.reading, stickUnit)}`;
  return problem(
    field,
    "reading_out_of_range",
    `This chart runs from ${range}`,
  );
}

function checkWeight(
  { reading, endReading }: Partial<TicketEntry>,
  facts: TicketFacts,
): TicketCheck {
  const failed = (found: TicketProblem): TicketCheck => ({
    weighed: null,
    problems: [found],
  });
  if (reading === undefined) return { weighed: null, problems: [] };

  const tankLbs = poundsAt(facts.chart, reading);
  if (tankLbs === null) return failed(offChart("reading", facts));

  const partial = typeof endReading === "number";
  const leftLbs = partial ? poundsAt(facts.chart, endReading) : 0;
  if (leftLbs === null) return failed(offChart("endReading", facts));
  if (partial && endReading >= reading)
    return failed(problem("endReading", "end_reading_too_high"));

  const weighed = { lbs: tankLbs - leftLbs, tankLbs };
  if (weighed.lbs <= facts.roomLbs) return { weighed, problems: [] };
  const message = `Over the truck's capacity: only ${formatLbs(facts.roomLbs)} will fit`;
  return { weighed, problems: [problem("lbs", "over_capacity", message)] };
}

function checkTemperature({
  tempC,
  note,
}: Partial<TicketEntry>): TicketProblem[] {
  if (tempC === undefined) return [];
  if (tempC < MIN_TEMP_C || tempC > MAX_TEMP_C)
    return [problem("tempC", "temperature_out_of_range")];
  return isWarm(tempC) && !note?.trim()
    ? [problem("note", "warm_milk_needs_note")]
    : [];
}

function checkSample({ sampleOn }: TicketFacts): TicketProblem[] {
  if (sampleOn === null) return [];
  if (sampleOn === "ticket") return [problem("sampleBarcode", "sample_used")];
  return [
    problem(
      "sampleBarcode",
      "sample_is_label",
      `That is a ${sampleOn}'s label, not a sample vial`,
    ),
  ];
}

/** Checks as much of a ticket as has been entered, so that a form can call it on each keystroke. */
export function checkTicket(
  entry: Partial<TicketEntry>,
  facts: TicketFacts,
): TicketCheck {
  const { weighed, problems } = checkWeight(entry, facts);
  return {
    weighed,
    problems: [...problems, ...checkTemperature(entry), ...checkSample(facts)],
  };
}
