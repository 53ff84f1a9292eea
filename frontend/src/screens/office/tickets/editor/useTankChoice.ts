import { type Farm, getProducer } from "@milkshed/domain/endpoints/masters";
import { getChart } from "@milkshed/domain/endpoints/sync";
import type { Chart, Tank } from "@milkshed/domain/records/masters";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { useState } from "react";
import { useServerData } from "@/hooks/useServerData";
import { ServerError } from "@/services/server";

interface Chosen {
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

type InitialChoice = Partial<
  Pick<TicketEntry, "producerId" | "tankId" | "chartId">
>;

/** Returns the active tank of `farm` if it has exactly one. */
export function getOnlyTank(farm: Farm): Tank | null {
  const [first = null, second] = farm.tanks.filter(({ active }) => active);
  return second ? null : first;
}

function findInitialTank(farm: Farm, tankId: string | undefined): Tank | null {
  if (!tankId) return getOnlyTank(farm);
  return farm.tanks.find(({ id }) => id === tankId) ?? null;
}

/** The ticket's farm, tank and chart: those in `initial` until the office chooses others. */
export function useTankChoice(initial: InitialChoice | null): TankChoice {
  const [chosen, choose] = useState<Chosen | null>(null);
  const own = useServerData(
    getProducer,
    initial?.producerId && !chosen
      ? { params: { id: initial.producerId } }
      : null,
    ["masters"],
  );
  const { farm, tank, currentChart }: Chosen = chosen ?? {
    farm: own.data ?? null,
    tank: own.data ? findInitialTank(own.data, initial?.tankId) : null,
  };

  const ownChartId =
    tank?.id === initial?.tankId ? initial?.chartId : undefined;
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
