import type { Masters } from "@milkshed/domain/endpoints/sync";
import {
  type Operation,
  type OperationReply,
  parentOf,
  subjectOf,
} from "@milkshed/domain/operations";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import { unsetDairy } from "@milkshed/domain/unset-dairy";
import { byId, emptyHaul, fold, type Step } from "@/sync/fold";
import { isRevision } from "@/sync/unsettled";
import { judge } from "./rules";

interface Received {
  operation: Operation;
  authorId: string;
  /** Present for as long as the operation is held. */
  refusal?: Refusal;
}

export interface Hauls {
  receive(author: User, operation: Operation): OperationReply;
  /** Holds an operation, unless it has come before. */
  hold(authorId: string, operation: Operation, refusal: Refusal): void;
  hasOperation(id: string): boolean;
  haulerOf(shiftId: string): string | undefined;
  snapshot(user: User): Snapshot;
}

export function createHauls(masters: Masters): Hauls {
  const received = new Map<string, Received>();
  let haul = emptyHaul;

  const heldOf = (authorId: string) =>
    [...received.values()].flatMap(({ refusal, ...entry }) =>
      refusal && entry.authorId === authorId ? { ...entry, refusal } : [],
    );

  function hold(
    authorId: string,
    operation: Operation,
    refusal: Refusal,
  ): void {
    const { id } = operation.body;
    if (!received.has(id)) received.set(id, { operation, authorId, refusal });
  }

  /** A revision is judged over what is held of its record, and settles it. */
  function apply(haulerId: string, operation: Operation): void {
    const mended = heldOf(haulerId)
      .map((held) => held.operation)
      .filter(
        (held) =>
          isRevision(operation) && subjectOf(held) === subjectOf(operation),
      );
    const over = (operations: Operation[], syncState: Step["syncState"]) =>
      fold(
        haul,
        operations.map((one) => ({ ...one, syncState })),
        { haulerId, trucks: masters.trucks },
      );

    const judged = judge({ ...masters, ...over(mended, "error") }, operation);
    haul = over([...mended, judged], "synced");
    for (const one of [...mended, operation])
      received.set(one.body.id, { operation: one, authorId: haulerId });
  }

  function takeNew(author: User, operation: Operation): void {
    const parentId = parentOf(operation);
    const parent = parentId ? received.get(parentId) : null;
    if (parent === undefined) throw new Refusal("parent_missing");
    if (parent && parent.authorId !== author.id)
      throw new Refusal("not_allowed");
    try {
      apply(author.id, operation);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      hold(author.id, operation, error);
    }
  }

  return {
    hold,
    hasOperation: (id) => received.has(id),
    haulerOf: (shiftId) => byId(haul.shifts, shiftId)?.haulerId,

    receive(author, operation) {
      const { id } = operation.body;
      if (!received.has(id)) takeNew(author, operation);
      const known = received.get(id);
      if (known?.authorId !== author.id) throw new Refusal("not_allowed");
      if (known.refusal)
        throw new Refusal(known.refusal.code, {
          ...known.refusal.toBody(),
          held: true,
        });
      const { shifts, loads, tickets, deliveries } = haul;
      const record = byId([...shifts, ...loads, ...tickets, ...deliveries], id);
      // An operation that made no record is an event, which is answered with itself.
      return record ?? (known.operation.body as OperationReply);
    },

    snapshot(user) {
      const shifts = haul.shifts.filter(({ haulerId }) => haulerId === user.id);
      const loads = haul.loads.filter(({ shiftId }) => byId(shifts, shiftId));
      const routes = masters.routes.filter(
        ({ haulerId }) => haulerId === user.id,
      );
      return {
        user,
        dairy: unsetDairy,
        shifts,
        loads,
        routes,
        tickets: haul.tickets.filter(({ loadId }) => byId(loads, loadId)),
        deliveries: haul.deliveries.filter(({ loadId }) => byId(loads, loadId)),
        stopMarks: haul.stopMarks.filter(({ routeId }) =>
          byId(routes, routeId),
        ),
        otherPickups: [],
        tankHistories: [],
        odometers: Object.fromEntries(
          haul.shifts.map((shift) => [
            shift.truckId,
            shift.endOdo ?? shift.startOdo,
          ]),
        ),
        held: heldOf(user.id).map(
          ({ operation, refusal: { code, message } }) => ({
            ...operation,
            id: operation.body.id,
            code,
            message,
          }),
        ),
      };
    },
  };
}
