import {
  type FleetFigures,
  type FleetHauler,
  getFleet,
} from "@milkshed/domain/endpoints/fleet";
import type { ServerEvents } from "@milkshed/domain/events";
import { fleetStatusOf } from "@milkshed/domain/tracking/fleet-status";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useNow } from "@/hooks/useNow";
import { useRuntime } from "@/hooks/useRuntime";
import { useServerData } from "@/hooks/useServerData";

type Positions = ReadonlyMap<string, ServerEvents["location.update"]>;

/** Positions are rendered in batches. Each batch repaints every marker, so a large fleet's are further apart. */
const BATCH_INTERVAL_MS = 250;
const LARGE_FLEET_BATCH_INTERVAL_MS = 1000;
const LARGE_FLEET_SIZE = 200;
/** Keeps the map true where a proxy lets no socket through. */
const REFETCH_EVERY = 30_000;

function useLivePositions(batchIntervalMs: number): Positions {
  const { live } = useRuntime();
  const [positions, setPositions] = useState<Positions>(new Map());

  const getBatchInterval = useEffectEvent(() => batchIntervalMs);

  useEffect(() => {
    const latestByShift = new Map<string, ServerEvents["location.update"]>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = live.on("location.update", (position) => {
      // Two API processes can pass on one shift's pings out of order.
      if (position.at < (latestByShift.get(position.shiftId)?.at ?? "")) return;
      latestByShift.set(position.shiftId, position);
      timer ??= setTimeout(() => {
        timer = undefined;
        setPositions(new Map(latestByShift));
      }, getBatchInterval());
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [live]);

  return positions;
}

interface Fleet {
  haulers: FleetHauler[] | undefined;
  figures: FleetFigures | undefined;
  /** How far the server's clock is ahead of this computer's. */
  clockOffset: number;
  error: Error | null;
  refetch: () => unknown;
}

/** The fleet as last fetched, with each position heard since laid over it. */
export function useFleet(): Fleet {
  const { data, dataUpdatedAt, error, refetch } = useServerData(
    getFleet,
    {},
    ["fleet", "tickets", "held", "masters"],
    { refetchInterval: REFETCH_EVERY },
  );
  const isLargeFleet = (data?.haulers.length ?? 0) > LARGE_FLEET_SIZE;
  const positions = useLivePositions(
    isLargeFleet ? LARGE_FLEET_BATCH_INTERVAL_MS : BATCH_INTERVAL_MS,
  );
  const clockOffset = data ? Date.parse(data.now) - dataUpdatedAt : 0;
  const now = useNow() + clockOffset;

  const haulers = useMemo(
    () =>
      data?.haulers.map((fetched) => {
        const heard = positions.get(fetched.shiftId);
        const newer = heard && heard.at > (fetched.at ?? "");
        const hauler = newer ? { ...fetched, ...heard } : fetched;
        const status = fleetStatusOf(hauler, now);
        return status === hauler.status ? hauler : { ...hauler, status };
      }),
    [data, positions, now],
  );

  return { haulers, figures: data?.figures, clockOffset, error, refetch };
}
