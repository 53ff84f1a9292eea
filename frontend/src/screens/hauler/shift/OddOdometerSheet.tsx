import { formatNumber } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useHaul } from "@/hooks/useHauler";

interface OddOdometerSheetProps {
  reading: number;
  last: number;
  onKeep: () => Promise<void>;
  onClose: () => void;
}

export function OddOdometerSheet({
  reading,
  last,
  onKeep,
  onClose,
}: OddOdometerSheetProps): ReactElement {
  const { distanceUnit } = useHaul().dairy;
  const gap = `${formatNumber(Math.abs(reading - last))} ${distanceUnit} ${reading < last ? "below" : "above"}`;
  return (
    <ConfirmSheet
      visible
      title={`Is ${formatNumber(reading)} right?`}
      body={`That is ${gap} this truck’s last reading of ${formatNumber(last)}.`}
      confirmLabel="Yes, it’s right"
      cancelLabel="Change it"
      onConfirm={() => onKeep().then(onClose)}
      onClose={onClose}
    />
  );
}
