import { formatLbs, formatNumber } from "@milkshed/domain/format";
import { dayOf, formatDay } from "@milkshed/domain/time";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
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
/** In a narrower window a tile has no room for both its icon and six figures. */
const WIDE_FROM = 1240;

export function LiveMapScreen(): ReactElement {
  const { folded } = useOfficeLayout();
  const wide = useWindowDimensions().width >= WIDE_FROM;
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
            icon={wide ? "navigate-outline" : undefined}
            tone="info"
            label={
              haulers?.length === 1 ? "Hauler on shift" : "Haulers on shift"
            }
            value={haulers ? formatNumber(haulers.length) : UNKNOWN}
          />
          <StatTile
            icon={wide ? "water-outline" : undefined}
            label="On the road"
            value={figures ? formatLbs(figures.onRoadLbs) : UNKNOWN}
          />
          <StatTile
            icon={wide ? "business-outline" : undefined}
            tone="ok"
            label="Delivered today"
            value={figures ? formatLbs(figures.deliveredTodayLbs) : UNKNOWN}
          />
          <StatTile
            icon={wide ? "flag-outline" : undefined}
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
  list: { width: "30%", minWidth: 320, maxWidth: 380 },
  lowList: { height: 440 },
  lowMap: { height: 540 },
});
