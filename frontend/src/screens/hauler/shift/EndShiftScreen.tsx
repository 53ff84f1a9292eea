import { formatLbs } from "@milkshed/domain/format";
import { refusals } from "@milkshed/domain/refusals";
import { type ReactElement, useEffect, useState } from "react";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { getLbsAboard } from "@/day/loads";
import { useHaul } from "@/hooks/useHauler";
import { CancelLoad } from "../load/CancelLoad";
import { DeliverButton } from "../load/DeliverButton";
import { TankerPanel } from "../load/TankerPanel";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { EndShiftForm } from "./EndShiftForm";

export function EndShiftScreen(): ReactElement | null {
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const [shiftId] = useState(haul.shift?.id);
  const shift = haul.shifts.find(({ id }) => id === shiftId);
  const over = !shift || shift.endedAt !== null;
  const { load } = haul;

  useEffect(() => {
    if (!shiftId) navigation.popTo("Tabs");
    else if (over) navigation.replace("ShiftSummary", { shiftId });
  }, [navigation, shiftId, over]);

  if (!shift) return null;
  if (!load) return <EndShiftForm shift={shift} />;
  return (
    <Screen
      title="End shift"
      onBack={navigation.goBack}
      footer={
        <>
          <DeliverButton load={load} />
          <CancelLoad load={load} variant="outline" />
        </>
      }
    >
      <Notice
        tone="danger"
        title={refusals.load_still_open[1]}
        body={
          getLbsAboard(load) > 0
            ? `The truck still holds ${formatLbs(getLbsAboard(load))}.`
            : "The shift can end once this load is finished."
        }
      />
      <TankerPanel load={load} />
    </Screen>
  );
}
