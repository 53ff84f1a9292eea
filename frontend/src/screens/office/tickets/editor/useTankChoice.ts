import { type Farm, getProducer } from "@milkshed/domain/endpoints/masters";
import { getChart } from "@milkshed/domain/endpoints/sync";
import type { Chart, Tank } from "@milkshed/domain/records/masters";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { useState } from "react";
import { useServerData } from "@/hooks/useServerData";
import { ServerError } from "@/services/server";

export interface Chosen {
  farm: Farm | null;
  tank: Tank | null;
  /** Works the pounds out by the tank's current chart, where the ticket used an older one. */
  currentChart?: boolean;
}

export interface TankChoice extends Chosen {
  chart: Chart | null;
  hasNewerChart: boolean;
  loading: boolean;
  error: Error | null;
  retry: () => unknown;
  choose: (chosen: Chosen) => void;
}

/** The ticket's farm, tank and chart: its own until the office chooses others. */
export function useTankChoice(entry: TicketEntry | null): TankChoice {
  const [chosen, choose] = useState<Chosen | null>(null);
  const own = useServerData(
    getProducer,
    entry && !chosen ? { params: { id: entry.producerId } } : null,
    ["masters"],
  );
  const { farm, tank, currentChart }: Chosen = chosen ?? {
    farm: own.data ?? null,
    tank: own.data?.tanks.find(({ id }) => id === entry?.tankId) ?? null,
  };

  const ownChartId = tank?.id === entry?.tankId ? entry?.chartId : undefined;
  const chartId = (!currentChart && ownChartId) || tank?.chartId;
  const chart = useServerData(
    getChart,
    chartId ? { params: { id: chartId } } : null,
    [],
  );
  // A held ticket can name a farm that the office has no record of. It is then chosen afresh.
  const unknownFarm =
    own.error instanceof ServerError && own.error.code === "not_found";
  const pending = farm || unknownFarm ? chart : own;

  return {
    farm,
    tank,
    currentChart,
    choose,
    chart: chart.data ?? null,
    hasNewerChart: Boolean(
      ownChartId && tank?.chartId && ownChartId !== tank.chartId,
    ),
    loading: pending.isLoading,
    error: pending.data ? null : pending.error,
    retry: pending.refetch,
  };
}
