import type { RowKind } from "@milkshed/domain/endpoints/exports";
import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import {
  formatLbs,
  formatNumber,
  formatReading,
  formatTemperature,
} from "@milkshed/domain/format";
import type { Dairy } from "@milkshed/domain/records/masters";
import type {
  Change,
  ChangeAction,
  ChangedFields,
} from "@milkshed/domain/records/revision";
import { formatDuration, formatMoment, MINUTE } from "@milkshed/domain/time";
import type { StickUnit } from "@milkshed/domain/units";
import type { HistoryEntry } from "@/components/office/HistoryList";

interface Wording extends Dairy {
  stickUnit?: StickUnit;
  /** The names of producers, tanks and plants, by id. */
  names?: Record<string, string>;
}

type Value = string | number;
type Write = (value: Value, wording: Wording) => string;

const name: Write = (id, { names }) => names?.[id] ?? "unknown";
const number: Write = (value) => formatNumber(Number(value));
const reading: Write = (value, { stickUnit = "number" }) =>
  formatReading(Number(value), stickUnit);
const moment: Write = (value, { timeZone }) => formatMoment(value, timeZone);

const fields: [key: string, label: string, write: Write][] = [
  ["producerId", "Producer", name],
  ["tankId", "Tank", name],
  ["reading", "Reading", reading],
  ["endReading", "Second reading", reading],
  ["lbs", "Pounds", number],
  [
    "tempC",
    "Temperature",
    (value, { temperatureUnit }) =>
      formatTemperature(Number(value), temperatureUnit),
  ],
  ["sampleBarcode", "Sample", String],
  ["pickedAt", "Picked up", moment],
  ["note", "Note", (value) => `“${value}”`],
  ["plantId", "Plant", name],
  ["scaleLbs", "Scale weight", number],
  ["grossLbs", "Gross", number],
  ["tareLbs", "Tare", number],
  ["unloadedAt", "Unloaded", moment],
];

const actions: Record<ChangeAction, string> = {
  keyed: "Keyed in",
  edited: "Edited",
  voided: "Voided",
  released: "Released from Held",
  dismissed: "Held change dismissed",
  approved: "Approved",
  rejected: "Rejected",
  closed: "Closed",
  cancelled: "Cancelled",
};

function differences(
  before: ChangedFields,
  after: ChangedFields,
  wording: Wording,
): string[] {
  return fields.flatMap(([key, label, write]) => {
    const [was, is] = [before[key], after[key]].map((value) =>
      value || value === 0 ? write(value, wording) : "none",
    );
    return was === is ? [] : `${label} ${was} → ${is}`;
  });
}

/** A change to a ticket, a delivery or a load: who, when, why, and what it altered. */
export function describeChange(
  { action, authorName, at, reason, before, after }: Change,
  wording: Wording,
): HistoryEntry {
  const details = before && after ? differences(before, after, wording) : [];
  return { title: `${actions[action]} by ${authorName}`, at, reason, details };
}

const payments: Record<RowKind, string> = {
  ticket: "Exported",
  late: "Exported late",
  reversal: "Reversed",
  replacement: "Exported again",
};

function firstSave({
  history,
  haulerName,
  pickedAt,
  receivedAt,
}: TicketDetail): HistoryEntry[] {
  if (history.some(({ action }) => action === "keyed")) return [];
  const at = String(
    history.find(({ before }) => before)?.before?.pickedAt ?? pickedAt,
  );
  const delay = Date.parse(receivedAt) - Date.parse(at);
  const details =
    delay >= MINUTE ? [`Synced ${formatDuration(delay)} later`] : [];
  return [{ title: `Saved by ${haulerName}`, at, details }];
}

/** A ticket's whole story, from the farm to payroll. */
export function ticketHistory(
  ticket: TicketDetail,
  dairy: Dairy,
): HistoryEntry[] {
  const wording = {
    ...dairy,
    stickUnit: ticket.tank.stickUnit,
    names: ticket.names,
  };
  const later = [
    ...ticket.history.map((change) => describeChange(change, wording)),
    ...ticket.payments.map(({ kind, batch, lbs, authorName, at }) => ({
      title: `${payments[kind]} by ${authorName}`,
      at,
      details: [`Batch ${batch}, ${formatLbs(lbs)}`],
    })),
  ];
  return [
    ...firstSave(ticket),
    ...later.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
  ];
}
