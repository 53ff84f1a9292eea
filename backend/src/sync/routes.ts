import { codeKey } from "@milkshed/domain/barcodes";
import { byId } from "@milkshed/domain/endpoints/shapes";
import {
  checkSample,
  getSnapshot,
  officeEndpoint,
  officeKinds,
  type OperationEndpoint,
  syncEndpoint,
} from "@milkshed/domain/endpoints/sync";
import {
  type Operation,
  type OperationKind,
  operationKinds,
} from "@milkshed/domain/operations";
import { eq } from "drizzle-orm";
import { readTogether } from "../db/database";
import { tickets } from "../db/schema/tickets";
import type { Context } from "../http/context";
import { answerAgain } from "./known";
import { receive } from "./receive";
import { readSnapshot } from "./snapshot";

export function serveSync(context: Context): void {
  const { serve, db, now } = context;

  function serveOperation(
    kind: OperationKind,
    endpoint: OperationEndpoint<OperationKind>,
  ): void {
    serve(
      endpoint,
      ({ actor, body }) => receive(context, actor, { kind, body } as Operation),
      {
        // A known id gets its stored answer, whatever the rest of the body now says.
        onInvalid: async (actor, body) => {
          const id = byId.safeParse(body).data?.id;
          return id ? answerAgain(db, actor, kind, id) : null;
        },
      },
    );
  }

  for (const kind of operationKinds) serveOperation(kind, syncEndpoint(kind));
  for (const kind of officeKinds) serveOperation(kind, officeEndpoint(kind));

  serve(getSnapshot, ({ actor }) =>
    readTogether(db, (tx) => readSnapshot(tx, actor.id, now())),
  );

  serve(checkSample, async ({ query }) => {
    const [ticket] = await db
      .select({ id: tickets.id })
      .from(tickets)
      .where(eq(tickets.sampleKey, codeKey(query.barcode)));
    return { used: ticket !== undefined && ticket.id !== query.exceptTicketId };
  });
}
