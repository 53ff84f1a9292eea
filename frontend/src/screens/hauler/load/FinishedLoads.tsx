import { formatLbs } from "@milkshed/domain/format";
import { isUnderway } from "@milkshed/domain/loads";
import { formatMoment } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { Caption } from "@/components/Caption";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { StatusPill } from "@/components/StatusPill";
import { loadLooks } from "@/constants/statuses";
import { useDairy } from "@/hooks/useDairy";
import type { LoadView } from "@/sync/views";
import { useHaulerNavigation } from "../useHaulerNavigation";

/** Those of the loads that are closed or cancelled, newest first. */
export function FinishedLoads({
  title,
  loads,
}: {
  title: string;
  loads: LoadView[];
}): ReactElement | null {
  const { timeZone } = useDairy();
  const navigation = useHaulerNavigation();
  const finished = loads.filter(({ status }) => !isUnderway(status)).reverse();
  if (finished.length === 0) return null;
  return (
    <>
      <Caption>{title}</Caption>
      <Panel divided>
        {finished.map((load) => (
          <ListRow
            key={load.id}
            title={formatLbs(load.totalLbs)}
            subtitle={formatMoment(load.closedAt ?? load.createdAt, timeZone)}
            leading={<IconChip icon="water-outline" />}
            trailing={<StatusPill {...loadLooks[load.status]} />}
            onPress={() =>
              navigation.navigate("FinishedLoad", { loadId: load.id })
            }
          />
        ))}
      </Panel>
    </>
  );
}
