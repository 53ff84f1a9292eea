import { formatPosition } from "@milkshed/domain/coordinates";
import { type Farm, updateProducer } from "@milkshed/domain/endpoints/masters";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { FactRow } from "@/components/FactRow";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { RowList } from "@/components/office/RowList";
import { useOpenPage } from "@/hooks/usePageParams";
import { useWrite } from "@/hooks/useWrite";
import { masterTabs } from "../masterTabs";
import { ActivePill } from "../parts/ActivePill";
import type { ListView } from "../parts/listView";
import { MasterPanel } from "../parts/MasterPanel";
import { TankPill } from "../tanks/TankPanel";
import { TankSheet } from "../tanks/TankSheet";
import { ProducerSheet } from "./ProducerSheet";

export function FarmPill({ farm }: { farm: Farm }): ReactElement {
  const tanks = farm.tanks.filter(({ active }) => active);
  const lacking =
    tanks.length === 0
      ? "No tank"
      : tanks.some(({ chartId }) => !chartId) && "No chart";
  return <ActivePill active={farm.active} lacking={lacking} />;
}

export function ProducerPanel({
  view,
  farm,
}: {
  view: ListView;
  farm: Farm;
}): ReactElement {
  const write = useWrite("masters");
  const openPage = useOpenPage();
  const [addingTank, setAddingTank] = useState(false);
  const openTank = (id: string): void =>
    openPage("Masters", { tab: "tanks", q: farm.producerNo, id });

  return (
    <MasterPanel
      view={view}
      title={farm.name}
      badge={<FarmPill farm={farm} />}
      active={farm.active}
      setActive={(active) =>
        write(updateProducer, { params: { id: farm.id }, body: { active } })
      }
      consequence="It can no longer be found for a route or a pickup. Routes that already have it keep it until you take it off."
      editor={(onClose) => <ProducerSheet before={farm} onClose={onClose} />}
    >
      <RowList>
        <FactRow label="Producer number" value={farm.producerNo} />
        <FactRow label="Position" value={formatPosition(farm)} />
      </RowList>
      <Caption>Tanks</Caption>
      {farm.tanks.length === 0 ? (
        <Notice
          tone="warn"
          title="No tank yet"
          body="A hauler needs one to write a ticket here."
        />
      ) : (
        <RowList>
          {farm.tanks.map((tank) => (
            <ListRow
              key={tank.id}
              title={tank.name}
              subtitle={tank.barcode}
              leading={<IconChip icon={masterTabs.tanks.icon} />}
              trailing={
                tank.active && tank.chartId ? undefined : (
                  <TankPill tank={{ ...tank, producer: farm }} />
                )
              }
              onPress={() => openTank(tank.id)}
            />
          ))}
        </RowList>
      )}
      <ActionButton
        label="Add tank"
        icon="add"
        variant="outline"
        compact
        onPress={() => setAddingTank(true)}
      />
      {addingTank && (
        <TankSheet
          farm={farm}
          onAdded={openTank}
          onClose={() => setAddingTank(false)}
        />
      )}
    </MasterPanel>
  );
}
