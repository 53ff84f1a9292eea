import {
  type Batch,
  listBatches,
  previewExport,
} from "@milkshed/domain/endpoints/exports";
import { formatLbs } from "@milkshed/domain/format";
import { payPeriodBefore, payPeriodOf } from "@milkshed/domain/pay-periods";
import { dayOf } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FilterChip } from "@/components/FilterChip";
import { DataTable } from "@/components/office/DataTable";
import { DateRangeButton } from "@/components/office/DateRangeButton";
import { OfficePage } from "@/components/office/OfficePage";
import { space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import { usePageParams } from "@/hooks/usePageParams";
import { usePagedServerData } from "@/hooks/useServerData";
import { showToast } from "@/stores/toast";
import { batchColumns } from "./batchColumns";
import { BatchPanel } from "./BatchPanel";
import { describeContents, formatPeriod } from "./exportWords";
import { NextBatch } from "./NextBatch";
import { useDownload } from "./useDownload";

export function ExportScreen(): ReactElement {
  const { timeZone } = useDairy();
  const [params, setParams] = usePageParams();
  const download = useDownload();
  const batches = usePagedServerData(
    listBatches,
    { query: {} },
    ["exports"],
    (reply) => reply.batches,
  );

  const current = payPeriodOf(dayOf(useNow(), timeZone));
  const last = payPeriodBefore(current);
  const earlier = payPeriodBefore(last);
  const presets = [
    { label: "This pay period", ...current },
    { label: "Last pay period", ...last },
    { label: formatPeriod(earlier, "short"), ...earlier },
  ];
  const period = previewExport.query.safeParse(params).data ?? current;

  function onExported(batch: Batch): void {
    showToast({
      title: `Batch ${batch.number} exported`,
      body: `${describeContents(batch)} · ${formatLbs(batch.totalLbs)}`,
    });
    setParams({ batch: batch.id });
    void download.start(batch, "tickets");
  }

  return (
    <OfficePage
      title="Export"
      subtitle="Approved tickets for payroll, procurement and sales, by pickup date"
      toolbar={presets.map(({ label, from, to }) => (
        <FilterChip
          key={from}
          label={label}
          selected={from === period.from && to === period.to}
          onPress={() => setParams({ from, to })}
        />
      ))}
      tools={
        <DateRangeButton
          value={period}
          presets={presets}
          onChange={(dates) => setParams({ ...dates })}
        />
      }
    >
      <ScrollView style={styles.main} contentContainerStyle={styles.column}>
        <NextBatch period={period} onExported={onExported} />
        <View style={styles.batches}>
          <DataTable
            {...batches}
            label="Batches"
            columns={batchColumns(timeZone)}
            rowKey={({ id }) => id}
            openKey={params.batch}
            onOpen={({ id }) => setParams({ batch: id })}
            empty={{
              icon: "albums-outline",
              title: "No batches yet",
              body: "Approve tickets, then run an export. Each batch is kept here with its totals and its files.",
            }}
          />
        </View>
      </ScrollView>
      {params.batch ? (
        <BatchPanel
          id={params.batch}
          download={download}
          onClose={() => setParams({ batch: "" })}
        />
      ) : null}
    </OfficePage>
  );
}

const styles = StyleSheet.create({
  // The margin and the padding leave room for the cards' shadows.
  main: { flexBasis: 0, margin: -space.md },
  column: { flexGrow: 1, gap: space.lg, padding: space.md },
  batches: { flexGrow: 1, minHeight: 280, flexDirection: "row" },
});
