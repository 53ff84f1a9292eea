import type { ReactElement } from "react";
import { useStore } from "zustand";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { ProgressBar } from "@/components/ProgressBar";
import { useHauler } from "@/hooks/useHauler";

export function MastersProgress(): ReactElement | null {
  const progress = useStore(
    useHauler().queue,
    (queue) => queue.mastersProgress,
  );
  if (progress === null) return null;
  return (
    <Panel>
      <ListRow
        flush
        title="Getting farms and charts"
        subtitle="So they work with no signal"
        leading={<IconChip icon="cloud-download-outline" tone="info" />}
        trailing={`${Math.floor(progress * 100)}%`}
      />
      <ProgressBar
        label="Farms and charts on this phone"
        total={1}
        segments={[{ value: progress, tone: "info" }]}
      />
    </Panel>
  );
}
