import { abandonShift } from "@milkshed/domain/endpoints/loads";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";

export function AbandonShift({
  shiftId,
  haulerName,
}: {
  shiftId: string;
  haulerName: string;
}): ReactElement {
  const write = useWrite("loads", "fleet");
  const [asking, setAsking] = useState(false);

  async function abandon(): Promise<void> {
    await write(abandonShift, { params: { id: shiftId } });
    showToast({ title: "Shift marked abandoned" });
    setAsking(false);
  }

  return (
    <>
      <ActionButton
        compact
        variant="link"
        label="Mark shift abandoned"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={`Mark ${haulerName}’s shift abandoned?`}
        body="Do this when a phone is dead or lost. The truck leaves the map and nothing is closed. If the phone comes back, so does the shift."
        confirmLabel="Mark abandoned"
        onConfirm={abandon}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
