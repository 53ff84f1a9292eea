import { lowestEndReading } from "@milkshed/domain/partial-pickup";
import { refusals } from "@milkshed/domain/refusals";
import {
  checkTicket,
  MAX_TEMP_C,
  MIN_TEMP_C,
  type TicketFacts,
  type Weighed,
} from "@milkshed/domain/ticket-checks";
import { parseReading } from "@milkshed/domain/typed-numbers";
import { fromCelsius, type StickUnit } from "@milkshed/domain/units";
import * as value from "@milkshed/domain/values";
import { canGrowInto, isNumberStart, type Range } from "./halfTyped";
import {
  type Measured,
  type TemperatureText,
  type TicketText,
  typedCelsius,
} from "./ticketText";

/** Turns what was typed into a ticket's values, by the domain's rules. Each group of boxes can be read alone. */

export interface FormFacts extends TicketFacts {
  /** True where the office lets the ticket stand without a sample. */
  sampleOptional?: boolean;
}

export interface Issue {
  message: string;
  /** Only a wrong entry is shown at once and disables Save. The others wait until the person has moved on. */
  kind: "blank" | "unfinished" | "wrong";
}

export type WeightText = Pick<
  TicketText,
  "reading" | "reading32nds" | "partial" | "endReading" | "endReading32nds"
>;

export interface WeightRead {
  reading?: number;
  endReading?: number;
  /** The whole tank, until a partial pickup has its second reading. */
  weighed: Weighed | null;
  /** Where to stop pumping, when only part of the tank fits. */
  stopAt: number | null;
  issues: { reading?: Issue; endReading?: Issue; lbs?: Issue };
}

export interface TicketRead {
  /** Null while any issue stands. */
  measured: Measured | null;
  issues: WeightRead["issues"] & {
    temperature?: Issue;
    note?: Issue;
    sample?: Issue;
  };
}

const noFacts: TicketFacts = {
  chart: [],
  stickUnit: "number",
  roomLbs: 0,
  sampleOn: null,
};

function issue(
  message: string | undefined,
  typed: string,
  unfinished = false,
): Issue | undefined {
  if (message === undefined) return undefined;
  if (typed.trim() === "") return { message, kind: "blank" };
  return { message, kind: unfinished ? "unfinished" : "wrong" };
}

function isUnfinishedReading(
  unit: StickUnit,
  typed: string,
  typed32nds: string,
  range: Range,
): boolean {
  if (isNumberStart(typed)) return true;
  if (unit === "inches32" && typed32nds !== "") {
    const parts = (mark: number): number => (mark - Number(typed)) * 32;
    const low = parts(range.low);
    return (
      low < 32 &&
      canGrowInto(typed32nds, { low, high: Math.min(31, parts(range.high)) })
    );
  }
  // Millimetres may be typed with a comma between thousands.
  return (
    canGrowInto(typed, range) ||
    (unit === "millimetres" && canGrowInto(typed.replace(/[,\s]/, ""), range))
  );
}

export function readWeight(text: WeightText, facts: TicketFacts): WeightRead {
  const { chart, stickUnit } = facts;
  const first = parseReading(stickUnit, text.reading, text.reading32nds);
  const second = text.partial
    ? parseReading(stickUnit, text.endReading, text.endReading32nds)
    : undefined;
  const readings = { reading: first.value, endReading: second?.value };
  const { weighed, problems } = checkTicket(readings, facts);
  const problemWith = (field: string): string | undefined =>
    problems.find((found) => found.field === field)?.message;

  const stopAt =
    first.value === undefined ? null : lowestEndReading(first.value, facts);
  const range = {
    low: chart[0]?.reading ?? 0,
    high: chart.at(-1)?.reading ?? 0,
  };
  const secondIssue = (message?: string): Issue | undefined =>
    issue(
      message,
      text.endReading,
      isUnfinishedReading(stickUnit, text.endReading, text.endReading32nds, {
        low: stopAt ?? range.low,
        high: first.value ?? range.high,
      }),
    );

  return {
    ...readings,
    weighed,
    stopAt,
    issues: {
      reading: issue(
        first.error ?? problemWith("reading"),
        text.reading,
        isUnfinishedReading(stickUnit, text.reading, text.reading32nds, range),
      ),
      // In a partial pickup it is the second reading that decides whether the milk fits.
      endReading:
        second &&
        secondIssue(
          second.error ?? problemWith("endReading") ?? problemWith("lbs"),
        ),
      lbs: second ? undefined : issue(problemWith("lbs"), text.reading),
    },
  };
}

export function readTemperature(
  text: TemperatureText,
  note = "",
): { tempC?: number; issues: { temperature?: Issue; note?: Issue } } {
  const { value: tempC, error } = typedCelsius(text);
  const [found] = checkTicket({ tempC, note }, noFacts).problems;
  if (found?.field === "note")
    return {
      tempC,
      issues: { note: { message: found.message, kind: "wrong" } },
    };

  const low = fromCelsius(MIN_TEMP_C, text.temperatureUnit);
  const high = fromCelsius(MAX_TEMP_C, text.temperatureUnit);
  const limits = text.temperatureUnit === "F" ? ` (${low} to ${high} °F)` : "";
  const unfinished =
    isNumberStart(text.temperature) ||
    canGrowInto(text.temperature, { low, high });
  const message = error ?? (found && found.message + limits);
  return {
    tempC,
    issues: { temperature: issue(message, text.temperature, unfinished) },
  };
}

export function sampleIssue(
  typed: string,
  facts: FormFacts,
): Issue | undefined {
  if (typed.trim() === "")
    return facts.sampleOptional
      ? undefined
      : issue(refusals.sample_required[1], typed);
  const [found] =
    value.barcode.safeParse(typed.trim()).error?.issues ??
    checkTicket({}, facts).problems;
  return issue(found?.message, typed);
}

export function readTicket(text: TicketText, facts: FormFacts): TicketRead {
  const {
    reading,
    endReading = null,
    weighed,
    ...weight
  } = readWeight(text, facts);
  const { tempC, ...temperature } = readTemperature(text, text.note);
  const issues = {
    ...weight.issues,
    ...temperature.issues,
    sample: sampleIssue(text.sample, facts),
  };
  if (
    Object.values(issues).some(Boolean) ||
    reading === undefined ||
    tempC === undefined ||
    !weighed
  ) {
    return { measured: null, issues };
  }
  const sampleBarcode = text.sample.trim() || null;
  const note = text.note.trim() || null;
  return {
    measured: {
      reading,
      endReading,
      lbs: weighed.lbs,
      tempC,
      sampleBarcode,
      note,
    },
    issues,
  };
}

export type IssueField = keyof TicketRead["issues"];

/** The first field, in form order, whose issue disables Save. */
export function findBlockingField({
  issues,
}: TicketRead): IssueField | undefined {
  const fields = Object.keys(issues) as IssueField[];
  return fields.find((field) => issues[field]?.kind === "wrong");
}
