import { type HeldItem, listHeld } from "@milkshed/domain/endpoints/held";
import { formatNumber } from "@milkshed/domain/format";
import { formatMoment } from "@milkshed/domain/time";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { NumberCell, TitleCell } from "@/components/office/cells";
import { DataTable } from "@/components/office/DataTable";
import type { Column } from "@/components/office/tableColumns";
import { Txt } from "@/components/Txt";
import { useDairy } from "@/hooks/useDairy";
import { useServerData } from "@/hooks/useServerData";
import { emptyStateOf } from "../emptyStates";
import { useOpenRow } from "../useOpenRow";
import type { TicketView } from "../useTicketView";
import { matchesFilter, poundsOf, subtitleOf, titleOf } from "./heldItems";
import { HeldPanel } from "./HeldPanel";
import { HeldSheets, type Settling } from "./HeldSheets";

function heldColumns(timeZone: string): Column<HeldItem>[] {
  return [
    {
      title: "Item",
      width: 200,
      grow: 1,
      cell: (item) => (
        <TitleCell title={titleOf(item)} subtitle={subtitleOf(item)} />
      ),
    },
    {
      title: "Arrived",
      width: 156,
      drop: 1,
      cell: ({ receivedAt }) => formatMoment(receivedAt, timeZone),
    },
    {
      title: "Pounds",
      width: 84,
      align: "right",
      cell(item) {
        const lbs = poundsOf(item);
        return lbs !== undefined && <NumberCell value={formatNumber(lbs)} />;
      },
    },
    {
      title: "Why it is held",
      width: 220,
      grow: 1,
      drop: 2,
      cell: ({ message }) => (
        <Txt variant="label" tone="warn" numberOfLines={2}>
          {message}
        </Txt>
      ),
    },
  ];
}

export function HeldTable({ view }: { view: TicketView }): ReactElement {
  const { timeZone } = useDairy();
  const { data, error, refetch, isFetching } = useServerData(listHeld, {}, [
    "held",
  ]);
  const rows = data?.items.filter((item) =>
    matchesFilter(item, view.filter, timeZone),
  );
  const row = useOpenRow("item", rows);
  const open = data?.items.find(({ id }) => id === row.id);
  // A sheet keeps its item, so that what was typed outlives someone else settling it.
  const [sheet, setSheet] = useState<{
    settling: Settling;
    item: HeldItem;
  } | null>(null);

  const settledId = data && !isFetching && !open && !sheet ? row.id : undefined;
  const moveOn = useEffectEvent(row.moveOn);
  useEffect(() => {
    if (settledId) moveOn(settledId);
  }, [settledId]);

  return (
    <>
      <DataTable
        label="Held items"
        columns={heldColumns(timeZone)}
        rows={rows}
        rowKey={({ id }) => id}
        error={error}
        refetch={refetch}
        empty={emptyStateOf(view)}
        openKey={row.id}
        onOpen={({ id }) => row.open(id)}
      />
      {data && open && (
        <HeldPanel
          key={open.id}
          item={open}
          items={data.items}
          onOpen={row.open}
          onSettle={(settling) => setSheet({ settling, item: open })}
          onClose={row.close}
        />
      )}
      {sheet && (
        <HeldSheets
          settling={sheet.settling}
          item={open ?? sheet.item}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
