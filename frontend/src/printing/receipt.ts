import {
  formatLbs,
  formatReading,
  formatTemperature,
  formatTruck,
} from "@milkshed/domain/format";
import type {
  Dairy,
  Producer,
  Tank,
  Truck,
} from "@milkshed/domain/records/masters";
import type { Ticket } from "@milkshed/domain/records/ticket";
import type { User } from "@milkshed/domain/records/user";
import { ticketNumber } from "@milkshed/domain/ticket-number";
import { dayOf, formatDay, formatTime } from "@milkshed/domain/time";
import { type Measured, otherUnit } from "@/forms/ticket/ticketText";
import { html } from "./html";
import { factTable, printablePage } from "./page";

export interface Receipt {
  ticket: Pick<
    Ticket,
    keyof Measured | "id" | "version" | "voided" | "flags" | "pickedAt"
  >;
  producer: Pick<Producer, "name" | "producerNo">;
  tank: Pick<Tank, "name" | "stickUnit">;
  truck: Pick<Truck, "code"> | undefined;
  hauler: Pick<User, "name" | "licenceNo">;
  dairy: Dairy;
}

type Fact = [label: string, value: string];

function stated(facts: [string, string | false | null | undefined][]): Fact[] {
  return facts.filter((fact): fact is Fact => Boolean(fact[1]));
}

/** What was measured at the tank. */
export function milkFacts({ ticket, tank, dairy }: Receipt): Fact[] {
  const { reading, endReading, tempC } = ticket;
  const unit = dairy.temperatureUnit;
  return stated([
    ["Stick reading", formatReading(reading, tank.stickUnit)],
    [
      "Second reading",
      endReading !== null && formatReading(endReading, tank.stickUnit),
    ],
    [
      "Temperature",
      `${formatTemperature(tempC, unit)} (${formatTemperature(tempC, otherUnit(unit))})`,
    ],
    ["Sample", ticket.sampleBarcode ?? "No sample"],
  ]);
}

export function haulerFacts({ hauler, truck }: Receipt): Fact[] {
  return stated([
    ["Hauler", hauler.name],
    ["Licence", hauler.licenceNo],
    ["Tanker", truck && formatTruck(truck.code)],
  ]);
}

export function receiptName({ ticket, producer, dairy }: Receipt): string {
  return `Receipt ${producer.producerNo} ${dayOf(ticket.pickedAt, dairy.timeZone)}`;
}

/** The slip that stays at the farm. */
export function receiptHtml(receipt: Receipt): string {
  const { ticket, producer, tank, dairy } = receipt;
  const corrected =
    ticket.version !== ticket.id &&
    "Corrected. This replaces any earlier receipt for this pickup.";
  const standing = ticket.voided
    ? "VOID. This ticket does not count."
    : corrected;
  return printablePage({
    title: "Milk pickup receipt",
    dairyName: dairy.name,
    head: html`<style>
      .pounds {
        margin: 0 0 8pt;
        font-size: 28pt;
        font-weight: 800;
      }
      .standing {
        padding: 6pt 8pt;
        border: 1.5pt solid;
        font-weight: 700;
      }
      .signature {
        margin-top: 40pt;
        padding-top: 4pt;
        width: 60%;
        border-top: 0.5pt solid;
      }
    </style>`,
    body: html`${standing && html`<p class="standing">${standing}</p>`}
      <p class="pounds">${formatLbs(ticket.lbs)}</p>
      ${factTable([
        ["Ticket", ticketNumber(ticket.id)],
        ["Date", formatDay(dayOf(ticket.pickedAt, dairy.timeZone), "year")],
        ["Time", formatTime(ticket.pickedAt, dairy.timeZone)],
        ["Producer", producer.name],
        ["Producer number", producer.producerNo],
        ["Tank", tank.name],
        ...milkFacts(receipt),
        ...haulerFacts(receipt),
        ["Note", ticket.note],
      ])}
      <p class="signature">Hauler’s signature</p>`,
  });
}
