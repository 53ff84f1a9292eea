import {
  type BatchFile,
  batchFileName,
  getBatch,
  getDeliveryFile,
  getTicketFile,
  listBatches,
  previewExport,
  runExport,
} from "@milkshed/domain/endpoints/exports";
import { readTogether, transaction } from "../db/database";
import type { Context, Handler } from "../http/context";
import { readBatch, readBatches } from "./batches";
import { streamFile } from "./files";
import { readPreview } from "./preview";
import { makeBatch } from "./run";

export function serveExports({ serve, db, now, publish }: Context): void {
  serve(previewExport, ({ query }) =>
    readTogether(db, (tx) => readPreview(tx, query)),
  );

  serve(runExport, async ({ actor, body }) => {
    const batch = await transaction(db, (tx) =>
      makeBatch({ tx, author: actor, now: now() }, body),
    );
    publish(
      { office: true },
      { type: "changed", data: { topics: ["exports", "tickets", "loads"] } },
    );
    return batch;
  });

  serve(listBatches, ({ query }) => readBatches(db, query.after));
  serve(getBatch, ({ params }) => readBatch(db, params.id));

  const download =
    (file: BatchFile): Handler<typeof getTicketFile | typeof getDeliveryFile> =>
    async ({ params, reply }) => {
      const batch = await readBatch(db, params.id);
      reply.header(
        "content-disposition",
        `attachment; filename="${batchFileName(batch, file)}"`,
      );
      return streamFile(db, batch, file);
    };
  serve(getTicketFile, download("tickets"));
  serve(getDeliveryFile, download("deliveries"));
}
