import { formatLbs } from "@milkshed/domain/format";
import { roomFor, scaleTotal } from "@milkshed/domain/loads";
import type { ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { ProgressBar } from "@/components/ProgressBar";
import { getLbsAboard } from "@/day/loads";
import type { LoadView } from "@/sync/views";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function OpenLoadPanel({ load }: { load: LoadView }): ReactElement {
  const navigation = useHaulerNavigation();
  const open = load.status === "open";
  return (
    <Panel onPress={() => navigation.navigate("Tabs", { screen: "Load" })}>
      <ListRow
        flush
        title={open ? "Open load" : "Load being delivered"}
        subtitle={
          open
            ? `${formatLbs(roomFor(load))} of room`
            : `${formatLbs(scaleTotal(load.deliveries))} unloaded so far`
        }
        leading={<IconChip icon="water-outline" />}
        trailing={<Icon name="chevron-forward" size={20} />}
      />
      <ProgressBar
        label="How full the truck is"
        total={load.capacityLbs}
        segments={[{ value: getLbsAboard(load) }]}
      />
    </Panel>
  );
}
