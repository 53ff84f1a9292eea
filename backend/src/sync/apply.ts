import type {
  Operation,
  OperationBody,
  OperationKind,
} from "@milkshed/domain/operations";
import { Refusal } from "@milkshed/domain/refusals";
import { violatedUnique } from "../db/errors";
import { addDelivery, reviseDelivery } from "../deliveries/operations";
import { applyLoadEvent, openLoad, setSeals } from "../loads/operations";
import type { Publish } from "../realtime/publisher";
import { applyShiftEvent, startShift } from "../shifts/operations";
import { applyStopEvent } from "../shifts/stop-events";
import { addTicket, reviseTicket } from "../tickets/operations";
import type { Applied, Work } from "./work";

const appliers: {
  [Kind in OperationKind]: (
    work: Work,
    body: OperationBody<Kind>,
  ) => Promise<Applied>;
} = {
  shift: startShift,
  shiftEvent: applyShiftEvent,
  stopEvent: applyStopEvent,
  load: openLoad,
  loadEvent: applyLoadEvent,
  seals: setSeals,
  ticket: addTicket,
  ticketRevision: reviseTicket,
  delivery: addDelivery,
  deliveryRevision: reviseDelivery,
};

/** Applies one operation, or throws its refusal. */
export async function applyOperation<Kind extends OperationKind>(
  work: Work,
  { kind, body }: Operation<Kind>,
): Promise<Applied> {
  try {
    return await appliers[kind](work, body);
  } catch (error) {
    // These two rules are left to unique indexes, which settle races too.
    const index = violatedUnique(error);
    if (index === "tickets_sample")
      throw new Refusal("sample_used", { field: "sampleBarcode" });
    if (index === "loads_one_underway") throw new Refusal("load_already_open");
    throw error;
  }
}

/** Tells the office, and any hauler who did not make the change, to fetch the haul again. */
export function announceHaul(
  publish: Publish,
  userIds: readonly string[] = [],
): void {
  publish(
    { office: true, userIds },
    {
      type: "changed",
      data: { topics: ["loads", "tickets", "held", "fleet", "routes"] },
    },
  );
}
