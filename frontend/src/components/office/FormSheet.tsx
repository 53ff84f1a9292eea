import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Sheet } from "@/components/Sheet";
import { space } from "@/constants/metrics";
import type { SubmitForm } from "@/hooks/useSubmitForm";

interface FormSheetProps<Text extends FieldValues, Checked> {
  title: string;
  subtitle?: string;
  saveLabel: string;
  state: SubmitForm<Text, Checked>;
  /** Replaces the save button until the user has resolved it. */
  conflictNotice?: ReactElement;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Text extends FieldValues, Checked>({
  saveLabel,
  state,
  conflictNotice,
  ...sheet
}: FormSheetProps<Text, Checked>): ReactElement {
  const { isDirty } = useFormState({ control: state.form.control });
  return (
    <Sheet
      {...sheet}
      visible
      dirty={isDirty}
      error={state.failure}
      cancelLabel="Cancel"
      footer={
        conflictNotice ?? (
          <ActionButton
            label={saveLabel}
            busy={state.busy}
            onPress={state.submit}
          />
        )
      }
    />
  );
}

/** Fields side by side, where there is room. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.share}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  share: { flexGrow: 1, flexBasis: 170 },
});
