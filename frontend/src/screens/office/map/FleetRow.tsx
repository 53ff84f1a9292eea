import type { FleetStatus } from "@milkshed/domain/tracking/fleet-status";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { StatusPill } from "@/components/StatusPill";
import { Touchable } from "@/components/Touchable";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";
import { fleetLooks, shortCode } from "./fleetWords";

interface FleetRowProps {
  shiftId: string;
  name: string;
  truckCode: string;
  status: FleetStatus;
  detail: string;
  selected: boolean;
  first: boolean;
  onSelect: (shiftId: string | undefined) => void;
}

export const FleetRow = memo(function FleetRow({
  shiftId,
  name,
  truckCode,
  status,
  detail,
  selected,
  first,
  onSelect,
}: FleetRowProps): ReactElement {
  const styles = useStyles();
  const look = fleetLooks[status];
  return (
    <>
      {!first && <View style={styles.line} />}
      <Touchable
        aria-expanded={selected}
        onPress={() => onSelect(selected ? undefined : shiftId)}
        style={[styles.row, selected && styles.selected]}
        hoverStyle={!selected && styles.hovered}
      >
        <ListRow
          title={name}
          subtitle={detail}
          leading={<IconChip text={shortCode(truckCode)} tone={look.tone} />}
          trailing={<StatusPill {...look} />}
        />
      </Touchable>
    </>
  );
});

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    line: {
      height: 1,
      marginHorizontal: space.sm,
      marginVertical: 2,
      backgroundColor: p.line,
    },
    row: {
      paddingHorizontal: space.sm,
      borderRadius: radius.chip,
      outlineOffset: -2,
    },
    selected: { backgroundColor: p.tint },
    hovered: { backgroundColor: p.page },
  }),
);
