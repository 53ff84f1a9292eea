import { formatLbs, joinWithDots } from "@milkshed/domain/format";
import { dayOf, formatNearDay } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { summarizeShift } from "@/day/shiftSummary";
import { useHaul } from "@/hooks/useHauler";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function LastShift({ now }: { now: number }): ReactElement | null {
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const { timeZone } = haul.dairy;
  const shift = haul.shifts.at(-1);
  if (!shift?.endedAt) return null;
  return (
    <Panel divided>
      <ListRow
        title="Your last shift"
        subtitle={joinWithDots(
          formatNearDay(dayOf(shift.endedAt, timeZone), dayOf(now, timeZone)),
          formatLbs(summarizeShift(haul, shift, now).pickedUpLbs),
        )}
        leading={<IconChip icon="time-outline" tone="neutral" />}
        onPress={() =>
          navigation.navigate("ShiftSummary", { shiftId: shift.id })
        }
      />
    </Panel>
  );
}
