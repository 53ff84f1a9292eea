import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import {
  formatDistance,
  formatReading,
  formatTemperature,
} from "@milkshed/domain/format";
import { isFarFromFarm } from "@milkshed/domain/ticket-flags";
import { ticketNumber } from "@milkshed/domain/ticket-number";
import { dayOf, formatDay, formatTime } from "@milkshed/domain/time";
import type { DistanceUnit } from "@milkshed/domain/units";
import type { ReactElement } from "react";
import { FactList } from "@/components/office/FactList";
import { useDairy } from "@/hooks/useDairy";

function describePosition(metres: number | null, unit: DistanceUnit): string {
  if (metres === null) return "Not recorded";
  return isFarFromFarm(metres)
    ? `${formatDistance(metres, unit)} away`
    : "At the farm";
}

export function TicketFacts({
  ticket,
}: {
  ticket: TicketDetail;
}): ReactElement {
  const { timeZone, temperatureUnit, distanceUnit } = useDairy();
  const { tank, chart, tempC, endReading, pickedAt } = ticket;
  const otherUnit = temperatureUnit === "C" ? "F" : "C";
  return (
    <FactList
      facts={{
        "Stick reading": formatReading(ticket.reading, tank.stickUnit),
        "After pumping":
          endReading !== null && formatReading(endReading, tank.stickUnit),
        Chart: `Version ${chart.version}, ${formatDay(dayOf(chart.createdAt, timeZone))}`,
        Temperature: `${formatTemperature(tempC, temperatureUnit)} · ${formatTemperature(tempC, otherUnit)}`,
        Note: ticket.note,
        Position: describePosition(ticket.metresFromFarm, distanceUnit),
        "Picked up": `${formatDay(dayOf(pickedAt, timeZone), "year")}, ${formatTime(pickedAt, timeZone)}`,
        Sample: ticket.sampleBarcode ?? "None",
        Ticket: ticketNumber(ticket.id),
      }}
    />
  );
}
