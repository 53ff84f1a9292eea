import {
  type Batch,
  type ExportPreview,
  previewExport,
} from "@milkshed/domain/endpoints/exports";
import { formatNumber } from "@milkshed/domain/format";
import type { Period } from "@milkshed/domain/pay-periods";
import { refusals } from "@milkshed/domain/refusals";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { StatTile } from "@/components/StatTile";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useServerData } from "@/hooks/useServerData";
import { useUser } from "@/hooks/useUser";
import { ExportSheet } from "./ExportSheet";
import { describeContents, formatPeriod } from "./exportWords";
import { LeftOut } from "./LeftOut";

const figures = [
  { key: "ticketCount", one: "Ticket", many: "Tickets", tone: "ok" },
  { key: "totalLbs", one: "Pound", many: "Pounds", tone: "brand" },
  {
    key: "correctionCount",
    one: "Correction",
    many: "Corrections",
    tone: "info",
  },
  { key: "lateCount", one: "Late ticket", many: "Late tickets", tone: "info" },
] as const;

function outlookOf(preview: ExportPreview | undefined): string {
  if (!preview) return "Adding up the approved tickets…";
  return preview.rowCount > 0
    ? `${describeContents(preview)} ready for payroll`
    : refusals.nothing_to_export[1];
}

interface NextBatchProps {
  period: Period;
  onExported: (batch: Batch) => void;
}

/** What an export of the period would hold, and the way to run it. */
export function NextBatch({
  period,
  onExported,
}: NextBatchProps): ReactElement {
  const { role } = useUser();
  const { data, error, refetch } = useServerData(
    previewExport,
    { query: period },
    ["tickets", "held", "exports"],
  );
  const [confirming, setConfirming] = useState<ExportPreview>();

  return (
    <Panel role="region" aria-label="Next batch" style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Txt variant="heading">{formatPeriod(period)}</Txt>
          {!error && (
            <Txt variant="small" tone="soft">
              {outlookOf(data)}
            </Txt>
          )}
        </View>
        {role === "admin" ? (
          <ActionButton
            icon="download-outline"
            label="Run export"
            disabled={!data?.rowCount}
            onPress={() => setConfirming(data)}
          />
        ) : (
          <StatusPill
            icon="lock-closed"
            label="An administrator runs the export"
          />
        )}
      </View>
      {error && (
        <Notice
          tone="danger"
          title={error.message}
          action={{ label: "Try again", onPress: refetch }}
        />
      )}
      <View style={styles.row}>
        {figures.map(({ key, one, many, tone }) => (
          <StatTile
            key={key}
            value={data ? formatNumber(data[key]) : "–"}
            label={data?.[key] === 1 ? one : many}
            tone={data?.[key] ? tone : "neutral"}
            style={styles.tile}
          />
        ))}
      </View>
      {data && <LeftOut period={period} leftOut={data.leftOut} />}
      {confirming && (
        <ExportSheet
          period={period}
          preview={confirming}
          onExported={(batch) => {
            setConfirming(undefined);
            onExported(batch);
          }}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.gutter },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  tile: { minWidth: 136 },
});
