import {
  type FarmTank,
  type TankDetail,
  updateTank,
} from "@milkshed/domain/endpoints/masters";
import { getChart } from "@milkshed/domain/endpoints/sync";
import { formatLbs } from "@milkshed/domain/format";
import { stickUnitLabels } from "@milkshed/domain/tanks";
import { type ReactElement, useState } from "react";
import { FactRow } from "@/components/FactRow";
import { Notice } from "@/components/Notice";
import { RowList } from "@/components/office/RowList";
import { useServerData } from "@/hooks/useServerData";
import { useWrite } from "@/hooks/useWrite";
import { ActivePill } from "../parts/ActivePill";
import { tankLabel } from "../parts/labels";
import type { ListView } from "../parts/listView";
import { MasterPanel } from "../parts/MasterPanel";
import { PrintLabelsButton } from "../parts/PrintLabelsButton";
import { ChartPlot } from "./ChartPlot";
import { ChartUploadSheet } from "./ChartUploadSheet";
import { ChartVersions } from "./ChartVersions";
import { readingRange } from "./chartWords";
import { TankSheet } from "./TankSheet";

export function TankPill({ tank }: { tank: FarmTank }): ReactElement {
  return (
    <ActivePill
      active={tank.active && tank.producer.active}
      lacking={!tank.chartId && "No chart"}
    />
  );
}

export function TankPanel({
  view,
  tank,
}: {
  view: ListView;
  tank: TankDetail;
}): ReactElement {
  const { id, chartId, producer, maxLbs } = tank;
  const write = useWrite("masters");
  const [uploading, setUploading] = useState(false);
  const {
    data: chart,
    error,
    refetch,
  } = useServerData(getChart, chartId ? { params: { id: chartId } } : null, []);

  return (
    <MasterPanel
      view={view}
      title={tank.name}
      subtitle={`${producer.name} · ${producer.producerNo}`}
      badge={<TankPill tank={tank} />}
      active={tank.active}
      setActive={(active) =>
        write(updateTank, { params: { id }, body: { active } })
      }
      consequence="Haulers will no longer be offered it at the farm."
      mainAction={{ label: "Upload chart", onPress: () => setUploading(true) }}
      editor={(onClose) => (
        <TankSheet farm={producer} before={tank} onClose={onClose} />
      )}
    >
      {!producer.active && (
        <Notice tone="neutral" title="Its producer is deactivated" />
      )}
      {!chartId ? (
        <Notice
          tone="warn"
          title="No chart yet"
          body="Haulers can’t write a ticket for this tank until you upload its chart."
        />
      ) : error && !chart ? (
        <Notice
          tone="danger"
          title="The chart didn’t load"
          action={{ label: "Try again", onPress: refetch }}
        />
      ) : (
        <ChartPlot rows={chart?.rows ?? []} stickUnit={tank.stickUnit} />
      )}
      <RowList>
        {chart && (
          <FactRow
            label="Readings"
            value={readingRange(chart.rows, tank.stickUnit)}
          />
        )}
        {maxLbs !== null && (
          <FactRow
            label={tank.maxLbsByHand ? "Capacity, set by hand" : "Capacity"}
            value={formatLbs(maxLbs)}
          />
        )}
        <FactRow label="Stick" value={stickUnitLabels[tank.stickUnit]} />
        <FactRow label="Barcode" value={tank.barcode} />
      </RowList>
      <PrintLabelsButton compact getLabels={() => [tankLabel(tank)]} />
      {tank.charts.length > 0 && <ChartVersions tank={tank} />}
      {uploading && (
        <ChartUploadSheet
          tank={tank}
          current={chart?.rows}
          onClose={() => setUploading(false)}
        />
      )}
    </MasterPanel>
  );
}
