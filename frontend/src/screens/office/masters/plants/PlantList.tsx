import { formatPosition } from "@milkshed/domain/coordinates";
import { listPlants, updatePlant } from "@milkshed/domain/endpoints/masters";
import type { Plant } from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { FactRow } from "@/components/FactRow";
import { TitleCell } from "@/components/office/cells";
import { RowList } from "@/components/office/RowList";
import type { Column } from "@/components/office/tableColumns";
import { useServerData } from "@/hooks/useServerData";
import { useWrite } from "@/hooks/useWrite";
import { ActivePill } from "../parts/ActivePill";
import { matchingByLabel, plantLabel } from "../parts/labels";
import type { ListView } from "../parts/listView";
import { MasterPanel } from "../parts/MasterPanel";
import { MasterTable } from "../parts/MasterTable";
import { PrintLabelsButton } from "../parts/PrintLabelsButton";
import { PlantSheet } from "./PlantSheet";

const columns: Column<Plant>[] = [
  {
    title: "Plant",
    width: 160,
    grow: 2,
    cell: ({ name }) => <TitleCell title={name} />,
  },
  {
    title: "Barcode",
    width: 140,
    grow: 1,
    drop: 2,
    cell: ({ barcode }) => barcode,
  },
  { title: "Position", width: 180, grow: 1, drop: 1, cell: formatPosition },
  {
    title: "Status",
    width: 124,
    cell: ({ active }) => <ActivePill active={active} />,
  },
];

export function PlantList({ view }: { view: ListView }): ReactElement {
  const write = useWrite("masters");
  const { data, error, refetch } = useServerData(listPlants, {}, ["masters"]);
  const rows = data && matchingByLabel(data.plants, view.filter, plantLabel);
  const plant = data?.plants.find(({ id }) => id === view.openId);

  return (
    <>
      <MasterTable
        {...{ view, columns, rows, error, refetch }}
        labelOf={plantLabel}
      />
      {plant && (
        <MasterPanel
          key={plant.id}
          view={view}
          title={plant.name}
          badge={<ActivePill active={plant.active} />}
          active={plant.active}
          setActive={(active) =>
            write(updatePlant, { params: { id: plant.id }, body: { active } })
          }
          consequence="Haulers will no longer be offered it for a delivery."
          editor={(onClose) => <PlantSheet before={plant} onClose={onClose} />}
        >
          <RowList>
            <FactRow label="Position" value={formatPosition(plant)} />
            <FactRow label="Barcode" value={plant.barcode} />
          </RowList>
          <PrintLabelsButton compact getLabels={() => [plantLabel(plant)]} />
        </MasterPanel>
      )}
    </>
  );
}
