import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import {
  formatDistance,
  formatLbs,
  formatTemperature,
} from "@milkshed/domain/format";
import type { Dairy } from "@milkshed/domain/records/masters";
import { WARM_TEMP_C } from "@milkshed/domain/ticket-checks";
import {
  type TicketFlag,
  ticketFlagLabels,
} from "@milkshed/domain/ticket-flags";
import { formatDuration, formatMoment } from "@milkshed/domain/time";

interface Reason {
  title: string;
  body?: string;
}

function describeUnusualWeight({
  tankLbs,
  tank,
}: Pick<TicketDetail, "tankLbs" | "tank">): Partial<Reason> {
  const { usualLbs, maxLbs } = tank;
  if (maxLbs !== null && tankLbs > maxLbs)
    return { title: `More than this tank’s ${formatLbs(maxLbs)}` };
  const percent = usualLbs
    ? Math.round((100 * (tankLbs - usualLbs)) / usualLbs)
    : 0;
  if (percent === 0) return {};
  return {
    title: `${Math.abs(percent)}% ${percent > 0 ? "above" : "below"} this tank’s usual`,
  };
}

function correctionReason({ payments, lbs, voided }: TicketDetail): string {
  const paid = payments.reduce((sum, payment) => sum + payment.lbs, 0);
  const change = (voided ? 0 : lbs) - paid;
  const effect =
    change === 0
      ? "replaces that row"
      : `${change > 0 ? "adds" : "takes back"} ${formatLbs(Math.abs(change))}`;
  return `${formatLbs(paid)} went to payroll. Once this is approved, the next batch ${effect}.`;
}

function timeReason({ pickedAt, receivedAt }: TicketDetail): Reason {
  const delay = Date.parse(receivedAt) - Date.parse(pickedAt);
  const gap = formatDuration(Math.abs(delay));
  return {
    title: `Dated ${gap} ${delay > 0 ? "before" : "after"} it arrived`,
    body: "The phone’s clock may be wrong.",
  };
}

const reasons: Record<
  TicketFlag,
  (ticket: TicketDetail, dairy: Dairy) => Partial<Reason>
> = {
  voided: ({ editReason }) => ({
    title: "Voided, so not to be paid",
    body: editReason ?? undefined,
  }),
  changed_after_export: (ticket) => ({ body: correctionReason(ticket) }),
  resubmitted({ history }) {
    const reason = history
      .filter(({ action }) => action === "rejected")
      .at(-1)?.reason;
    return {
      title: "Resubmitted by the hauler",
      body: reason ? `It was rejected with: “${reason}”` : undefined,
    };
  },
  load_cancelled: ({ load }) => ({
    title: "Its load was cancelled",
    body: load.cancelReason ?? undefined,
  }),
  repeat_pickup: ({ repeats }, { timeZone }) => ({
    title: "Picked up twice in six hours",
    body:
      repeats
        .map(
          ({ lbs, pickedAt }) =>
            `Also ${formatLbs(lbs)} on ${formatMoment(pickedAt, timeZone)}`,
        )
        .join("\n") || "The other ticket has since been voided or changed.",
  }),
  sample_clash: () => ({
    body: "Another ticket came with the same sample code, so the lab’s result may be another farm’s.",
  }),
  unusual_weight: describeUnusualWeight,
  pounds_differ: ({ lbs }) => ({
    body: `The ticket came with other pounds. Its chart gives ${formatLbs(lbs)}.`,
  }),
  warm_milk: ({ tempC }, { temperatureUnit }) => ({
    body: `${formatTemperature(tempC, temperatureUnit)} is above the ${formatTemperature(WARM_TEMP_C, temperatureUnit)} limit.`,
  }),
  no_sample: () => ({ body: "The lab has no vial for this milk." }),
  far_from_farm: ({ metresFromFarm }, { distanceUnit }) => ({
    title: `${formatDistance(metresFromFarm ?? 0, distanceUnit)} from farm`,
    body: "The ticket was not saved at the farm.",
  }),
  no_position: () => ({
    body: "The phone’s location was off, or it had no fix.",
  }),
  chart_changed: ({ chart }) => ({
    body: `Its pounds come from version ${chart.version}, which had been replaced when the ticket arrived.`,
  }),
  master_changed: () => ({
    body: "Its farm, tank or truck was deactivated, or the truck’s capacity lowered, before it arrived.",
  }),
  route_changed: () => ({
    body: "The stop was taken off this hauler’s route before the ticket arrived.",
  }),
  odd_time: timeReason,
  keyed: () => ({ title: "Keyed in by the office" }),
  released: () => ({
    body: "It was refused at first, and the office let it in.",
  }),
};

/** Why a ticket has a flag, in words and with its own figures. */
export function reasonFor(
  flag: TicketFlag,
  ticket: TicketDetail,
  dairy: Dairy,
): Reason {
  return { title: ticketFlagLabels[flag], ...reasons[flag](ticket, dairy) };
}
