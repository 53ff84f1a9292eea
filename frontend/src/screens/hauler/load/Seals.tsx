import { isUnderway } from "@milkshed/domain/loads";
import { type ReactElement, useState } from "react";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import type { LoadView } from "@/sync/views";
import { SealsSheet } from "./SealsSheet";

export function Seals({ load }: { load: LoadView }): ReactElement | null {
  const [editing, setEditing] = useState(false);
  const editable = isUnderway(load.status);
  if (!editable && load.seals.length === 0) return null;
  return (
    <>
      <Panel divided>
        <ListRow
          title="Seal numbers"
          subtitle={load.seals.join(", ") || "Optional, for the manifest"}
          leading={<IconChip icon="lock-closed-outline" />}
          onPress={editable ? () => setEditing(true) : undefined}
        />
      </Panel>
      {editing && <SealsSheet load={load} onClose={() => setEditing(false)} />}
    </>
  );
}
