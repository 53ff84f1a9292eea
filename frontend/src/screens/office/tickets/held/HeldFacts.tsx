import type { HeldItem } from "@milkshed/domain/endpoints/held";
import {
  formatLbs,
  formatReading,
  formatTemperature,
} from "@milkshed/domain/format";
import { formatMoment } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { FactList } from "@/components/office/FactList";
import { useDairy } from "@/hooks/useDairy";

/** What the hauler sent. */
export function HeldFacts({ item }: { item: HeldItem }): ReactElement {
  const { timeZone, temperatureUnit } = useDairy();
  const { ticket, delivery } = item;
  return (
    <FactList
      facts={{
        ...(ticket && {
          "Producer number": ticket.producerNo,
          Tank: ticket.tankName,
          "Stick reading": formatReading(ticket.reading, ticket.stickUnit),
          "After pumping":
            typeof ticket.endReading === "number" &&
            formatReading(ticket.endReading, ticket.stickUnit),
          Temperature: formatTemperature(ticket.tempC, temperatureUnit),
          Sample: ticket.sampleBarcode ?? "None",
          Note: ticket.note,
          "Picked up": formatMoment(ticket.pickedAt, timeZone),
        }),
        ...(delivery && {
          Gross: delivery.grossLbs ? formatLbs(delivery.grossLbs) : null,
          Tare: delivery.tareLbs ? formatLbs(delivery.tareLbs) : null,
          Unloaded: formatMoment(delivery.unloadedAt, timeZone),
        }),
        "Hauler’s reason": item.reason,
        Arrived: formatMoment(item.receivedAt, timeZone),
      }}
    />
  );
}
