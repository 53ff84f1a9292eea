import { formatPosition } from "@milkshed/domain/coordinates";
import {
  type Farm,
  getProducer,
  listProducers,
} from "@milkshed/domain/endpoints/masters";
import type { ReactElement } from "react";
import { TitleCell } from "@/components/office/cells";
import { PendingPanel } from "@/components/office/PendingPanel";
import type { Column } from "@/components/office/tableColumns";
import { usePagedServerData, useServerData } from "@/hooks/useServerData";
import type { ListView } from "../parts/listView";
import { MasterTable } from "../parts/MasterTable";
import { FarmPill, ProducerPanel } from "./ProducerPanel";

const columns: Column<Farm>[] = [
  {
    title: "Producer",
    width: 190,
    grow: 2,
    cell: ({ name, producerNo }) => (
      <TitleCell title={name} subtitle={producerNo} />
    ),
  },
  {
    title: "Tanks",
    width: 180,
    grow: 2,
    drop: 2,
    cell: ({ tanks }) =>
      tanks
        .filter(({ active }) => active)
        .map(({ barcode }) => barcode)
        .join(", "),
  },
  { title: "Position", width: 170, grow: 1, drop: 1, cell: formatPosition },
  { title: "Status", width: 124, cell: (farm) => <FarmPill farm={farm} /> },
];

export function ProducerList({ view }: { view: ListView }): ReactElement {
  const { filter, openId } = view;
  const query = {
    q: filter.q,
    status: filter.status === "uncharted" ? undefined : filter.status,
  };
  const list = usePagedServerData(
    listProducers,
    { query },
    ["masters"],
    (page) => page.producers,
  );
  const { data, error, refetch } = useServerData(
    getProducer,
    openId ? { params: { id: openId } } : null,
    ["masters"],
  );
  const farm = data ?? list.rows?.find(({ id }) => id === openId);

  return (
    <>
      <MasterTable view={view} columns={columns} {...list} />
      {farm && <ProducerPanel key={farm.id} view={view} farm={farm} />}
      {openId && !farm ? (
        <PendingPanel
          title="Producer"
          error={error}
          refetch={refetch}
          onClose={() => view.open(undefined)}
        />
      ) : null}
    </>
  );
}
