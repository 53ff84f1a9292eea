import type { Operation } from "./operations";

/** What an operation is, in the words that the Sync queue and the Held list use. */
export function nameOfOperation({ kind, body }: Operation): string {
  switch (kind) {
    case "shift":
      return "Shift start";
    case "shiftEvent":
      if (body.type === "end") return "Shift end";
      return body.allowed ? "Location turned on" : "Location turned off";
    case "stopEvent":
      return {
        add: "Unplanned stop",
        skip: "Skipped stop",
        unskip: "Skip undone",
      }[body.type];
    case "load":
      return "New load";
    case "loadEvent":
      return `Load ${body.status}`;
    case "seals":
      return "Seal numbers";
    case "ticket":
      return "Ticket";
    case "ticketRevision":
      return body.entry ? "Ticket correction" : "Voided ticket";
    case "delivery":
      return "Delivery";
    case "deliveryRevision":
      return body.entry ? "Delivery correction" : "Removed delivery";
  }
}
