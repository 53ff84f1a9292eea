import {
  approveTickets,
  approveUnflagged,
  countTickets,
  getTicket,
  listTickets,
  previewUnflagged,
  rejectTicket,
} from "@milkshed/domain/endpoints/review";
import { readTogether, transaction } from "../db/database";
import type { Actor, Context } from "../http/context";
import { readCounts } from "./counts";
import {
  approve,
  approvePinned,
  pinUnflagged,
  reject,
  type Reviewing,
} from "./decisions";
import { readTicketDetail } from "./detail";
import { readTicketPage } from "./list";

export function serveReview({ serve, db, now, publish }: Context): void {
  function decide<Result>(
    author: Actor,
    work: (reviewing: Reviewing) => Promise<Result>,
  ): Promise<Result> {
    return transaction(db, (tx) => work({ tx, author, now: now() }));
  }

  function announce(userIds: string[] = []): void {
    publish(
      { office: true, userIds },
      { type: "changed", data: { topics: ["tickets", "loads"] } },
    );
  }

  serve(listTickets, ({ query }) => readTicketPage(db, query));
  serve(countTickets, ({ query }) => readCounts(db, query));
  serve(previewUnflagged, ({ query }) => pinUnflagged(db, query));
  serve(getTicket, ({ params }) =>
    readTogether(db, (tx) => readTicketDetail(tx, params.id)),
  );

  serve(approveTickets, async ({ actor, body }) => {
    const { approved, haulerIds } = await decide(actor, (reviewing) =>
      approve(reviewing, body),
    );
    announce(haulerIds);
    return { approved };
  });

  serve(approveUnflagged, async ({ actor, body }) => {
    const approved = await decide(actor, (reviewing) =>
      approvePinned(reviewing, body),
    );
    announce();
    return { approved };
  });

  serve(rejectTicket, async ({ actor, params, body }) => {
    const haulerId = await decide(actor, (reviewing) =>
      reject(reviewing, params.id, body),
    );
    publish(
      { userIds: [haulerId] },
      {
        type: "ticket.rejected",
        data: { ticketId: params.id, reason: body.reason },
      },
    );
    announce([haulerId]);
    return {};
  });
}
