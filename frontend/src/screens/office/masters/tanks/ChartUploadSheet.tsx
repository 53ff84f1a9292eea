import { sameChart } from "@milkshed/domain/chart-checks";
import { previewChart } from "@milkshed/domain/endpoints/master-files";
import {
  type TankDetail,
  updateTank,
} from "@milkshed/domain/endpoints/masters";
import type { ChartRow } from "@milkshed/domain/records/masters";
import { stickUnitLabels } from "@milkshed/domain/tanks";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { CheckBox } from "@/components/CheckBox";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useCall } from "@/hooks/useUser";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import { FileChooser } from "../parts/FileChooser";
import { useFilePreview } from "../parts/useFilePreview";
import { ChartComparison } from "./ChartComparison";

interface ChartUploadSheetProps {
  tank: TankDetail;
  current: readonly ChartRow[] | undefined;
  onClose: () => void;
}

export function ChartUploadSheet({
  tank,
  current,
  onClose,
}: ChartUploadSheetProps): ReactElement {
  const call = useCall();
  const write = useWrite("masters");
  const upload = useFilePreview((body) => call(previewChart, { body }));
  const { preview } = upload;
  const [version] = useState((tank.charts[0]?.version ?? 0) + 1);
  const [takeUnit, setTakeUnit] = useState(true);
  const otherUnit =
    preview?.stickUnit === tank.stickUnit ? null : preview?.stickUnit;
  const stickUnit = (takeUnit && otherUnit) || undefined;
  const unchanged =
    preview !== null && !upload.busy && sameChart(preview.chart, current);

  const apply = (): Promise<void> =>
    upload.confirm(async ({ chart }) => {
      await write(updateTank, {
        params: { id: tank.id },
        body: { chart, stickUnit },
      });
      showToast({
        title: "Chart saved",
        body: "Phones take it the next time they sync.",
      });
      onClose();
    });

  return (
    <Sheet
      visible
      title="Upload a chart"
      subtitle={`${tank.producer.name} · ${tank.name}`}
      width={620}
      error={upload.failure}
      cancelLabel="Cancel"
      onClose={onClose}
      footer={
        <ActionButton
          label={version > 1 ? `Save as version ${version}` : "Save chart"}
          disabled={!preview || unchanged}
          onPress={apply}
        />
      }
    >
      <FileChooser {...upload} />
      {preview ? (
        <>
          <ChartComparison
            rows={preview.chart}
            current={current}
            stickUnit={stickUnit ?? tank.stickUnit}
          />
          {preview.notes.length > 0 && (
            <Notice
              title="How the file was read"
              body={preview.notes.join("\n")}
            />
          )}
          {unchanged && (
            <Notice tone="ok" title="The tank already has this chart" />
          )}
          {otherUnit && !unchanged && (
            <CheckBox
              label={`Set the tank’s stick to ${stickUnitLabels[otherUnit].toLowerCase()}, as in this file`}
              checked={takeUnit}
              onChange={setTakeUnit}
            />
          )}
        </>
      ) : (
        <Txt tone="soft">
          Use a CSV file with a column headed “reading” and one headed “pounds”
          or “gallons”. A reading can be a decimal or a fraction, such as 41.5
          or 41 16/32.
        </Txt>
      )}
    </Sheet>
  );
}
