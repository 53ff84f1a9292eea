import type { TankDetail } from "@milkshed/domain/endpoints/masters";
import { getChart } from "@milkshed/domain/endpoints/sync";
import { dayOf, formatDay } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { Caption } from "@/components/Caption";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { useDairy } from "@/hooks/useDairy";
import { useCall } from "@/hooks/useUser";
import { saveCsv } from "@/services/files";

export function ChartVersions({ tank }: { tank: TankDetail }): ReactElement {
  const call = useCall();
  const { timeZone } = useDairy();

  async function download(id: string): Promise<void> {
    const { rows, version } = await call(getChart, { params: { id } });
    const lines = [
      "reading,pounds",
      ...rows.map(({ reading, lbs }) => `${reading},${lbs}`),
      "",
    ];
    await saveCsv(
      `${tank.barcode.replace(/\W+/g, "-")}-chart-${version}.csv`,
      new TextEncoder().encode(lines.join("\r\n")),
    );
  }

  return (
    <>
      <Caption>Chart versions</Caption>
      {tank.charts.map(({ id, version, createdAt }) => (
        <ListRow
          key={id}
          flush
          title={`Version ${version}`}
          subtitle={`${id === tank.chartId ? "In use since" : "Uploaded"} ${formatDay(dayOf(createdAt, timeZone), "year")}`}
          trailing={
            <IconButton
              icon="download-outline"
              label={`Download version ${version}`}
              tone="soft"
              onPress={() => download(id)}
            />
          }
        />
      ))}
    </>
  );
}
