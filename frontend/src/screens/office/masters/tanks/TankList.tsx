import {
  type FarmTank,
  getTank,
  listTanks,
} from "@milkshed/domain/endpoints/masters";
import { formatLbs } from "@milkshed/domain/format";
import { stickUnitLabels } from "@milkshed/domain/tanks";
import type { ReactElement } from "react";
import { NumberCell, TitleCell } from "@/components/office/cells";
import { PendingPanel } from "@/components/office/PendingPanel";
import type { Column } from "@/components/office/tableColumns";
import { usePagedServerData, useServerData } from "@/hooks/useServerData";
import { tankLabel } from "../parts/labels";
import type { ListView } from "../parts/listView";
import { MasterTable } from "../parts/MasterTable";
import { TankPanel, TankPill } from "./TankPanel";

const columns: Column<FarmTank>[] = [
  {
    title: "Tank",
    width: 170,
    grow: 3,
    cell: (tank) => <TitleCell {...tankLabel(tank)} />,
  },
  {
    title: "Barcode",
    width: 130,
    grow: 1,
    drop: 3,
    cell: ({ barcode }) => barcode,
  },
  {
    title: "Stick",
    width: 150,
    grow: 1,
    drop: 1,
    cell: ({ stickUnit }) => stickUnitLabels[stickUnit],
  },
  {
    title: "Capacity",
    width: 120,
    align: "right",
    drop: 2,
    cell: ({ maxLbs }) =>
      maxLbs !== null && <NumberCell value={formatLbs(maxLbs)} />,
  },
  { title: "Status", width: 124, cell: (tank) => <TankPill tank={tank} /> },
];

export function TankList({ view }: { view: ListView }): ReactElement {
  const { filter, openId } = view;
  const list = usePagedServerData(
    listTanks,
    { query: filter },
    ["masters"],
    (page) => page.tanks,
  );
  const {
    data: tank,
    error,
    refetch,
  } = useServerData(getTank, openId ? { params: { id: openId } } : null, [
    "masters",
  ]);

  return (
    <>
      <MasterTable
        view={view}
        columns={columns}
        {...list}
        labelOf={tankLabel}
      />
      {tank && <TankPanel key={tank.id} view={view} tank={tank} />}
      {openId && !tank ? (
        <PendingPanel
          title="Tank"
          error={error}
          refetch={refetch}
          onClose={() => view.open(undefined)}
        />
      ) : null}
    </>
  );
}
