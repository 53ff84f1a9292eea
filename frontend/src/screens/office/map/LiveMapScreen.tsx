import { formatLbs, formatNumber } from "@milkshed/domain/format";
import { dayOf, formatDay } from "@milkshed/domain/time";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { LivePill } from "@/components/office/LivePill";
import { OfficePage } from "@/components/office/OfficePage";
import { StatTile } from "@/components/StatTile";
import { space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { useOpenPage, usePageParams } from "@/hooks/usePageParams";
import { FleetList } from "./FleetList";
import { MapPane } from "./MapPane";
import { useFleet } from "./useFleet";

const UNKNOWN = "–";

export function LiveMapScreen(): ReactElement {
  const { folded } = useOfficeLayout();
  const today = dayOf(useNow(), useDairy().timeZone);
  const openPage = useOpenPage();
  const [{ shift: selectedId }, setParams] = usePageParams();
  const onSelect = useCallback(
    (shift: string | undefined) => setParams({ shift }),
    [setParams],
  );
  const { haulers, figures, clockOffset, error, refetch } = useFleet();
  const onlyHeld = figures && figures.heldItems > 0 && !figures.flaggedTickets;
  const fleet = haulers && { haulers, selectedId, onSelect, clockOffset };

  return (
    <OfficePage
      scroll
      title="Live map"
      subtitle={formatDay(today, "long")}
      actions={<LivePill />}
      summary={
        <>
          <StatTile
            icon="navigate-outline"
            tone="info"
            label={
              haulers?.length === 1 ? "Hauler on shift" : "Haulers on shift"
            }
            value={haulers ? formatNumber(haulers.length) : UNKNOWN}
          />
          <StatTile
            icon="water-outline"
            label="On the road"
            value={figures ? formatLbs(figures.onRoadLbs) : UNKNOWN}
          />
          <StatTile
            icon="business-outline"
            tone="ok"
            label="Delivered today"
            value={figures ? formatLbs(figures.deliveredTodayLbs) : UNKNOWN}
          />
          <StatTile
            icon="flag-outline"
            tone="warn"
            label="Need a look"
            value={
              figures
                ? formatNumber(figures.flaggedTickets + figures.heldItems)
                : UNKNOWN
            }
            onPress={() => openPage("Tickets", onlyHeld ? { tab: "held" } : {})}
          />
        </>
      }
    >
      {fleet ? (
        <View style={folded ? styles.stacked : styles.sideBySide}>
          <FleetList {...fleet} style={folded ? styles.lowList : styles.list} />
          <MapPane {...fleet} style={folded && styles.lowMap} />
        </View>
      ) : error ? (
        <ErrorState
          title="The fleet did not load"
          body={error.message}
          onRetry={refetch}
        />
      ) : (
        <LoadingState label="Finding the fleet" />
      )}
    </OfficePage>
  );
}

const styles = StyleSheet.create({
  sideBySide: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 420,
    flexDirection: "row",
    gap: space.lg,
  },
  stacked: { flexDirection: "column-reverse", gap: space.lg },
  list: { width: 340 },
  lowList: { height: 440 },
  lowMap: { height: 500 },
});
