import { listTrucks, updateTruck } from "@milkshed/domain/endpoints/masters";
import { formatLbs, formatTruck } from "@milkshed/domain/format";
import type { Truck } from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FactRow } from "@/components/FactRow";
import { NumberCell, TitleCell } from "@/components/office/cells";
import { RowList } from "@/components/office/RowList";
import type { Column } from "@/components/office/tableColumns";
import { useServerData } from "@/hooks/useServerData";
import { useWrite } from "@/hooks/useWrite";
import { ActivePill } from "../parts/ActivePill";
import { matchingByLabel, truckLabel } from "../parts/labels";
import type { ListView } from "../parts/listView";
import { MasterPanel } from "../parts/MasterPanel";
import { MasterTable } from "../parts/MasterTable";
import { PrintLabelsButton } from "../parts/PrintLabelsButton";
import { TruckSheet } from "./TruckSheet";

const columns: Column<Truck>[] = [
  {
    title: "Truck",
    width: 140,
    grow: 1,
    cell: ({ code }) => <TitleCell title={formatTruck(code)} />,
  },
  {
    title: "Barcode",
    width: 140,
    grow: 1,
    drop: 1,
    cell: ({ barcode }) => barcode,
  },
  {
    title: "Capacity",
    width: 130,
    align: "right",
    drop: 2,
    cell: ({ capacityLbs }) => <NumberCell value={formatLbs(capacityLbs)} />,
  },
  {
    title: "Status",
    width: 124,
    cell: ({ active }) => <ActivePill active={active} />,
  },
];

export function TruckList({ view }: { view: ListView }): ReactElement {
  const write = useWrite("masters");
  const { data, error, refetch } = useServerData(listTrucks, {}, ["masters"]);
  const rows = data && matchingByLabel(data.trucks, view.filter, truckLabel);
  const truck = data?.trucks.find(({ id }) => id === view.openId);

  return (
    <>
      <MasterTable
        {...{ view, columns, rows, error, refetch }}
        labelOf={truckLabel}
      />
      {truck && (
        <MasterPanel
          key={truck.id}
          view={view}
          title={formatTruck(truck.code)}
          badge={<ActivePill active={truck.active} />}
          active={truck.active}
          setActive={(active) =>
            write(updateTruck, { params: { id: truck.id }, body: { active } })
          }
          consequence="Haulers will no longer be offered it for a new shift."
          editor={(onClose) => <TruckSheet before={truck} onClose={onClose} />}
        >
          <RowList>
            <FactRow label="Capacity" value={formatLbs(truck.capacityLbs)} />
            <FactRow label="Barcode" value={truck.barcode} />
          </RowList>
          <PrintLabelsButton compact getLabels={() => [truckLabel(truck)]} />
        </MasterPanel>
      )}
    </>
  );
}
