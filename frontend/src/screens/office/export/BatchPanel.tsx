import { getBatch } from "@milkshed/domain/endpoints/exports";
import { formatLbs, formatNumber } from "@milkshed/domain/format";
import { formatMoment } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { Notice } from "@/components/Notice";
import { FactList } from "@/components/office/FactList";
import { PendingPanel } from "@/components/office/PendingPanel";
import { SidePanel } from "@/components/office/SidePanel";
import { Txt } from "@/components/Txt";
import { useDairy } from "@/hooks/useDairy";
import { useServerData } from "@/hooks/useServerData";
import { formatPeriod } from "./exportWords";
import { SlowWork } from "./SlowWork";
import type { Download } from "./useDownload";

const files = [
  { file: "tickets", label: "Tickets", variant: "primary" },
  { file: "deliveries", label: "Deliveries", variant: "outline" },
] as const;

interface BatchPanelProps {
  id: string;
  download: Download;
  onClose: () => void;
}

/** A batch's control totals, and its two files. */
export function BatchPanel({
  id,
  download,
  onClose,
}: BatchPanelProps): ReactElement {
  const { timeZone } = useDairy();
  const {
    data: batch,
    error,
    refetch,
  } = useServerData(getBatch, { params: { id } }, []);
  if (!batch) {
    return (
      <PendingPanel
        title="Batch"
        error={error}
        refetch={refetch}
        onClose={onClose}
      />
    );
  }

  const current = download.current?.batchId === id ? download.current : null;
  return (
    <SidePanel
      title={`Batch ${batch.number}`}
      subtitle={formatPeriod(batch)}
      onClose={onClose}
      footer={files.map(({ file, ...button }) => (
        <ActionButton
          key={file}
          {...button}
          icon="download-outline"
          aria-label={`Download ${file}`}
          busy={current?.file === file && !current.failed}
          onPress={() => download.start(batch, file)}
          style={styles.button}
        />
      ))}
    >
      <Txt variant="figure">{formatLbs(batch.totalLbs)}</Txt>
      <Txt variant="small" tone="soft">
        Exported by {batch.authorName} on{" "}
        {formatMoment(batch.createdAt, timeZone)}
      </Txt>
      {current?.failed ? (
        <Notice
          tone="danger"
          title="The download did not finish"
          body="Nothing is lost. The batch is kept, and its file is the same each time."
          action={{
            label: "Try again",
            onPress: () => download.start(batch, current.file),
          }}
        />
      ) : (
        current && <SlowWork label={`Downloading the ${current.file}`} />
      )}
      <Caption>Tickets file</Caption>
      <FactList
        facts={{
          Rows: formatNumber(batch.rowCount),
          Pounds: formatNumber(batch.totalLbs),
          Producers: formatNumber(batch.producerCount),
          Tickets: formatNumber(batch.ticketCount),
          "Of which late": formatNumber(batch.lateCount),
          Corrections: formatNumber(batch.correctionCount),
        }}
      />
      <Caption>Deliveries file</Caption>
      <FactList
        facts={{
          Rows: formatNumber(batch.deliveryRowCount),
          Pounds: formatNumber(batch.deliveryLbs),
        }}
      />
    </SidePanel>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
