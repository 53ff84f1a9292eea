import { joinWithDots, plural } from "@milkshed/domain/format";
import { formatDuration, MINUTE } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import type { IconName } from "@/components/Icon";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Txt } from "@/components/Txt";
import { useHaul, useQueue } from "@/hooks/useHauler";
import { isOperation } from "@/sync/unsettled";
import type { HaulView, QueueItem, QueueState } from "@/sync/views";
import { describeOperation, itemIcons } from "./itemWords";

interface Row {
  key: string;
  icon: IconName;
  title: string;
  detail?: string;
  lastError: string | null;
  queuedAt: number;
}

/** A row for each operation, then one for all pings and one for all messages. */
function buildRows(
  items: readonly QueueItem[],
  pings: QueueState["pings"],
  haul: HaulView,
): Row[] {
  const buildRow = (
    { kind, body, lastError, queuedAt }: QueueItem,
    text: Pick<Row, "title" | "detail">,
  ): Row => ({
    key: body.id,
    icon: itemIcons[kind],
    ...text,
    lastError,
    queuedAt,
  });
  const rows = items
    .filter(isOperation)
    .map((item) => buildRow(item, describeOperation(item, haul)));
  if (pings.oldestAt !== null) {
    rows.push({
      key: "pings",
      icon: "navigate-outline",
      title: plural(pings.count, "position"),
      // Pings are not tried until their shift has gone, so its trouble is theirs.
      lastError:
        pings.lastError ??
        items.find(({ kind }) => kind === "shift")?.lastError ??
        null,
      queuedAt: pings.oldestAt,
    });
  }
  const messages = items.filter(({ kind }) => kind === "message");
  if (messages[0])
    rows.push(
      buildRow(messages[0], { title: plural(messages.length, "message") }),
    );
  return rows;
}

export function WaitingList({
  items,
  now,
}: {
  items: readonly QueueItem[];
  now: number;
}): ReactElement {
  const haul = useHaul();
  const { pings, syncing } = useQueue();
  return (
    <Panel divided>
      {buildRows(items, pings, haul).map(
        ({ key, icon, title, detail, lastError, queuedAt }) => (
          <ListRow
            key={key}
            leading={<IconChip icon={icon} tone="warn" />}
            title={title}
            subtitle={joinWithDots(
              detail,
              lastError ?? (syncing ? "Sending" : "Waiting to send"),
            )}
            trailing={
              <Txt variant="small" tone="soft" tabular>
                {now - queuedAt < MINUTE
                  ? "Just now"
                  : formatDuration(now - queuedAt)}
              </Txt>
            }
          />
        ),
      )}
    </Panel>
  );
}
