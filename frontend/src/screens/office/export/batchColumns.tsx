import type { Batch } from "@milkshed/domain/endpoints/exports";
import { formatNumber } from "@milkshed/domain/format";
import { formatMoment } from "@milkshed/domain/time";
import { NumberCell, TitleCell } from "@/components/office/cells";
import type { Column } from "@/components/office/tableColumns";
import { formatPeriod } from "./exportWords";

export function batchColumns(timeZone: string): Column<Batch>[] {
  return [
    {
      title: "Batch",
      width: 180,
      grow: 1,
      cell: (batch) => (
        <TitleCell
          title={`Batch ${batch.number}`}
          subtitle={formatPeriod(batch)}
        />
      ),
    },
    {
      title: "Exported",
      width: 156,
      grow: 1,
      drop: 3,
      cell: ({ createdAt }) => formatMoment(createdAt, timeZone),
    },
    {
      title: "By",
      width: 150,
      grow: 1,
      drop: 1,
      cell: ({ authorName }) => authorName,
    },
    {
      title: "Tickets",
      width: 90,
      align: "right",
      drop: 4,
      cell: ({ ticketCount }) => formatNumber(ticketCount),
    },
    {
      title: "Corrections",
      width: 110,
      align: "right",
      drop: 2,
      cell: ({ correctionCount }) => formatNumber(correctionCount),
    },
    {
      title: "Pounds",
      width: 140,
      align: "right",
      cell: ({ totalLbs }) => <NumberCell value={formatNumber(totalLbs)} />,
    },
  ];
}
