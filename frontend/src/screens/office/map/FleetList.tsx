import type { FleetHauler } from "@milkshed/domain/endpoints/fleet";
import { formatLbs, joinWithDots } from "@milkshed/domain/format";
import { getUndeliveredLbs } from "@milkshed/domain/loads";
import { searchKey } from "@milkshed/domain/search";
import { SECOND } from "@milkshed/domain/time";
import { type KeyboardEvent, type ReactElement, useState } from "react";
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { SearchBox } from "@/components/office/SearchBox";
import { Panel } from "@/components/Panel";
import { space } from "@/constants/metrics";
import { useNow } from "@/hooks/useNow";
import { FleetRow } from "./FleetRow";
import { ago, fleetLooks, nameOf } from "./fleetWords";

const SEARCH_ABOVE = 12;

interface FleetListProps {
  haulers: FleetHauler[];
  selectedId: string | undefined;
  onSelect: (shiftId: string | undefined) => void;
  clockOffset: number;
  style: StyleProp<ViewStyle>;
}

function matching(haulers: FleetHauler[], search: string): FleetHauler[] {
  const key = searchKey(search);
  if (!key) return haulers;
  return haulers.filter((hauler) =>
    searchKey(`${nameOf(hauler)} ${fleetLooks[hauler.status].label}`).includes(
      key,
    ),
  );
}

const arrowKeys: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (!step) return;
    event.preventDefault();
    const rows = [...event.currentTarget.querySelectorAll("button")];
    rows[rows.findIndex((row) => row === event.target) + step]?.focus();
  },
};

export function FleetList({
  haulers,
  selectedId,
  onSelect,
  clockOffset,
  style,
}: FleetListProps): ReactElement {
  const now = useNow(SECOND) + clockOffset;
  const [search, setSearch] = useState("");

  return (
    <Panel
      role="region"
      aria-label="Haulers on shift"
      style={[styles.panel, style]}
      {...arrowKeys}
    >
      {haulers.length > SEARCH_ABOVE || search ? (
        <View style={styles.search}>
          <SearchBox
            label="Find a hauler"
            placeholder="Name, truck or status"
            value={search}
            onChange={setSearch}
          />
        </View>
      ) : null}
      <FlatList
        data={matching(haulers, search)}
        keyExtractor={({ shiftId }) => shiftId}
        windowSize={3}
        style={styles.list}
        contentContainerStyle={styles.rows}
        renderItem={({
          item: { shiftId, name, truckCode, status, load, at },
          index,
        }) => (
          <FleetRow
            {...{ shiftId, name, truckCode, status, onSelect }}
            detail={
              joinWithDots(
                load && formatLbs(getUndeliveredLbs(load)),
                at && ago(at, now),
              ) || "No position yet"
            }
            selected={shiftId === selectedId}
            first={index === 0}
          />
        )}
        ListEmptyComponent={
          haulers.length > 0 ? (
            <EmptyState
              icon="search-outline"
              title="No hauler matches"
              body="Try another name, truck or status."
            />
          ) : (
            <EmptyState
              icon="navigate-outline"
              title="Nobody is on shift"
              body="A truck shows here as soon as its hauler starts a shift."
            />
          )
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0, overflow: "hidden" },
  search: { flexDirection: "row", padding: space.lg, paddingBottom: space.xs },
  list: { flexBasis: 0 },
  rows: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: 6 },
});
