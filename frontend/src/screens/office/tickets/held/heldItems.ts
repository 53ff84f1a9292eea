import type { HeldItem } from "@milkshed/domain/endpoints/held";
import type { TicketFilter } from "@milkshed/domain/endpoints/review";
import type { RefusalCode } from "@milkshed/domain/refusals";
import { searchKey } from "@milkshed/domain/search";
import { ticketNumber } from "@milkshed/domain/ticket-number";
import { dayOf } from "@milkshed/domain/time";

export function titleOf({ ticket, delivery, summary }: HeldItem): string {
  return ticket?.producerName ?? delivery?.plantName ?? summary;
}

export function subtitleOf(item: HeldItem): string {
  return titleOf(item) === item.summary
    ? item.authorName
    : `${item.summary} · ${item.authorName}`;
}

export function poundsOf({ ticket, delivery }: HeldItem): number | undefined {
  return ticket?.lbs ?? delivery?.scaleLbs;
}

export function matchesFilter(
  item: HeldItem,
  { q = "", from, to }: TicketFilter,
  timeZone: string,
): boolean {
  const { ticket, delivery } = item;
  const day = dayOf(
    ticket?.pickedAt ?? delivery?.unloadedAt ?? item.receivedAt,
    timeZone,
  );
  const text = searchKey(
    [
      titleOf(item),
      item.authorName,
      ticket?.producerNo,
      ticket?.sampleBarcode,
    ].join(" "),
  );
  const sought = searchKey(q);
  const found =
    sought.split(" ").every((word) => text.includes(word)) ||
    sought === searchKey(ticketNumber(item.subjectId));
  return found && day >= (from ?? day) && day <= (to ?? day);
}

interface Remedy {
  advice: string;
  /** How a release can get past the refusal. Null when only a fix can. */
  release: "as_sent" | "without_sample" | null;
}

const needsFix: Remedy = {
  advice: "Ask the hauler for the right figures and fix it.",
  release: null,
};
const cameLate: Remedy = {
  advice:
    "It came after the load was delivered. Release it if it belongs there.",
  release: "as_sent",
};
const badSample: Remedy = {
  advice:
    "Fix the code if it was mistyped. If there is no vial of its own, release it without a sample.",
  release: "without_sample",
};

const remedies: Record<string, Remedy> = {
  sample_used: badSample,
  sample_is_label: badSample,
  sample_required: badSample,
  load_closed: cameLate,
  load_delivering: cameLate,
  over_capacity: {
    advice: "Fix the reading, or release it if the milk really is aboard.",
    release: "as_sent",
  },
  changed_meanwhile: {
    advice:
      "Release it to put the hauler’s version in place of the office’s, or dismiss it to keep the office’s.",
    release: "as_sent",
  },
  parent_held: {
    advice: "Settle that item first. Releasing it runs this one too.",
    release: null,
  },
  no_chart: {
    advice: "Upload the tank’s chart in Masters, then release it.",
    release: "as_sent",
  },
  wrong_farm: needsFix,
  reading_out_of_range: needsFix,
  end_reading_too_high: needsFix,
  temperature_out_of_range: needsFix,
  warm_milk_needs_note: needsFix,
  weights_disagree: needsFix,
} satisfies Partial<Record<RefusalCode, Remedy>>;

export function remedyFor({ code }: HeldItem): Remedy {
  return (
    remedies[code] ?? {
      advice: "Release it to accept it as it was sent, or dismiss it.",
      release: "as_sent",
    }
  );
}
