import {
  listPlants,
  listTanks,
  listTrucks,
  MAX_MASTERS_PAGE,
  type FarmTank,
} from "@milkshed/domain/endpoints/masters";
import { formatNumber, formatTruck } from "@milkshed/domain/format";
import type { Plant, Truck } from "@milkshed/domain/records/masters";
import type { Label } from "@/printing/labels";
import type { CallServer } from "@/services/server";
import type { ListName } from "../masterTabs";
import { matching, type Filter } from "./listView";

const MAX_LABELS = 2000;

export function tankLabel({ producer, name, barcode }: FarmTank): Label {
  return {
    title: producer.name,
    subtitle: `${producer.producerNo} · ${name}`,
    barcode,
  };
}

export function truckLabel({ code, barcode }: Truck): Label {
  return {
    title: formatTruck(code),
    subtitle: "Scan to start a shift",
    barcode,
  };
}

export function plantLabel({ name, barcode }: Plant): Label {
  return { title: name, subtitle: "Scan to deliver", barcode };
}

/** Trucks and plants are searched by what their labels say. */
export function matchingByLabel<Row extends { active: boolean }>(
  rows: readonly Row[],
  filter: Filter,
  labelOf: (row: Row) => Label,
): Row[] {
  return matching(rows, filter, (row) => [
    labelOf(row).title,
    labelOf(row).barcode,
  ]);
}

/** For each list that has labels, all those that a filter leaves. */
export const labelSources: Partial<
  Record<ListName, (call: CallServer, filter: Filter) => Promise<Label[]>>
> = {
  plants: async (call, filter) =>
    matchingByLabel(
      (await call(listPlants, {})).plants,
      filter,
      plantLabel,
    ).map(plantLabel),
  trucks: async (call, filter) =>
    matchingByLabel(
      (await call(listTrucks, {})).trucks,
      filter,
      truckLabel,
    ).map(truckLabel),
  async tanks(call, filter) {
    const labels: Label[] = [];
    let after: string | undefined;
    do {
      if (labels.length >= MAX_LABELS)
        throw new Error(
          `Up to ${formatNumber(MAX_LABELS)} labels print at a time. Search for the tanks you want, or tick them.`,
        );
      const page = await call(listTanks, {
        query: { ...filter, after, limit: MAX_MASTERS_PAGE },
      });
      labels.push(...page.tanks.map(tankLabel));
      after = page.next ?? undefined;
    } while (after);
    return labels;
  },
};
