import { codeKey } from "@milkshed/domain/barcodes";
import { sealsEventSchema } from "@milkshed/domain/records/load";
import { MAX_BARCODE_LENGTH } from "@milkshed/domain/values";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { CodeField } from "@/components/CodeField";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconButton } from "@/components/IconButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { useHauler } from "@/hooks/useHauler";
import type { LoadView } from "@/sync/views";
import { useStamp } from "../useStamp";

export function SealsSheet({
  load,
  onClose,
}: {
  load: LoadView;
  onClose: () => void;
}): ReactElement {
  const hauler = useHauler();
  const stamp = useStamp();
  const [seals, setSeals] = useState(load.seals);
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();

  /** Gives the list with the code on it, or null when it does not go on. */
  function add(code: string): string[] | null {
    const known = ["", ...seals].map(codeKey).includes(codeKey(code));
    const longer = sealsEventSchema.shape.seals.safeParse(
      known ? seals : [...seals, code],
    );
    setError(longer.error?.issues[0]?.message);
    if (!longer.success) return null;
    setSeals(longer.data);
    setTyped("");
    return longer.data;
  }

  async function save(): Promise<void> {
    const all = add(typed);
    if (!all) return;
    await hauler.record([
      { kind: "seals", body: { ...stamp(), loadId: load.id, seals: all } },
    ]);
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title="Seal numbers"
      subtitle="They print on the manifest"
      confirmLabel="Save seals"
      dirty={typed !== "" || seals.join() !== load.seals.join()}
      onConfirm={save}
      onClose={onClose}
    >
      {seals.map((seal) => (
        <ListRow
          key={seal}
          flush
          title={seal}
          leading={<IconChip icon="lock-closed-outline" />}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Remove seal ${seal}`}
              onPress={() => setSeals(seals.filter((other) => other !== seal))}
            />
          }
        />
      ))}
      <CodeField
        label="Seal number"
        scanLabel="Scan seal"
        scanHint="Point at the seal’s barcode"
        maxLength={MAX_BARCODE_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onCode={add}
        error={error}
      />
      <ActionButton
        variant="link"
        icon="add"
        label="Add another seal"
        disabled={typed.trim() === ""}
        onPress={() => add(typed)}
      />
    </ConfirmSheet>
  );
}
