import { codeKey } from "@milkshed/domain/barcodes";
import { readChart } from "@/storage/charts";
import {
  activeTanksOf,
  labelKindOf,
  readProducers,
  readTank,
  searchProducers,
  tankByBarcode,
} from "@/storage/masters";
import type { MasterQueries } from "./haulSync";
import type { SyncContext } from "./syncContext";

export function masterQueries({ store, ledger }: SyncContext): MasterQueries {
  return {
    producer: async (id) => (await readProducers(store, [id]))[0] ?? null,
    searchProducers: (text) => searchProducers(store, text),
    tank: (id) => readTank(store, id),
    tanksOf: (producerId) => activeTanksOf(store, [producerId]),
    tankByBarcode: (barcode) => tankByBarcode(store, barcode),
    chart: (chartId) => readChart(store, chartId),
    async sampleOn(barcode, exceptTicketId) {
      const key = codeKey(barcode);
      const used = ledger
        .books()
        .shown.tickets.some(
          ({ id, voided, sampleBarcode }) =>
            id !== exceptTicketId &&
            !voided &&
            sampleBarcode !== null &&
            codeKey(sampleBarcode) === key,
        );
      return used ? "ticket" : labelKindOf(store, barcode);
    },
  };
}
