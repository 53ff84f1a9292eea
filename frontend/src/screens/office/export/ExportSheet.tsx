import type { Batch, ExportPreview } from "@milkshed/domain/endpoints/exports";
import { formatLbs, plural } from "@milkshed/domain/format";
import type { Period } from "@milkshed/domain/pay-periods";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { useRefresh } from "@/hooks/useServerData";
import { useCall } from "@/hooks/useUser";
import { describeContents, formatPeriod } from "./exportWords";
import { requestBatch } from "./requestBatch";
import { SlowWork } from "./SlowWork";

interface ExportSheetProps {
  period: Period;
  preview: ExportPreview;
  onExported: (batch: Batch) => void;
  onClose: () => void;
}

export function ExportSheet({
  period,
  preview,
  onExported,
  onClose,
}: ExportSheetProps): ReactElement {
  const call = useCall();
  const refresh = useRefresh();
  const [id] = useState(() => randomUUID());
  const [running, setRunning] = useState(false);
  const { unreviewed, rejected, held } = preview.leftOut;
  const unsettled = unreviewed + rejected + held;

  async function run(): Promise<void> {
    setRunning(true);
    try {
      onExported(await requestBatch(call, { id, ...period }));
    } finally {
      setRunning(false);
      void refresh("exports", "tickets");
    }
  }

  return (
    <ConfirmSheet
      visible
      title={`Export ${describeContents(preview)}?`}
      subtitle={`${formatPeriod(period)} · ${formatLbs(preview.totalLbs)}`}
      body="A batch cannot be undone. A ticket that changes afterwards goes into a later batch as a correction."
      confirmLabel="Export and download"
      onConfirm={run}
      // The server would carry on, so Cancel must not seem to have stopped it.
      onClose={running ? () => undefined : onClose}
    >
      {unsettled > 0 && (
        <Notice
          tone="warn"
          title={`${plural(unsettled, "ticket is", "tickets are")} not approved yet`}
          body="Whatever is approved later goes into the next batch."
        />
      )}
      {running && (
        <SlowWork label={`Writing ${plural(preview.rowCount, "row")}`} />
      )}
    </ConfirmSheet>
  );
}
