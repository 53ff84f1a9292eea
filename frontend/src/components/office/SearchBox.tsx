import debounce from "lodash.debounce";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Field, type FieldProps } from "@/components/Field";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";

interface SearchBoxProps extends Pick<
  FieldProps,
  "label" | "hideLabel" | "placeholder" | "autoFocus" | "style"
> {
  value: string | undefined;
  /** Called once the typing pauses. */
  onChange: (text: string) => void;
  /** Called by Enter, with all that has been typed. */
  onSubmit?: (text: string) => void;
}

const PAUSE = 200;

export function SearchBox({
  value = "",
  onChange,
  onSubmit,
  ...field
}: SearchBoxProps): ReactElement {
  const { compact } = useOfficeLayout();
  // Null whenever the caller has heard of all that was typed.
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? value;

  function report(typed: string): void {
    onChange(typed);
    setDraft(null);
  }
  const onPause = useEffectEvent(report);
  useEffect(() => {
    if (draft === null) return;
    const later = debounce(() => onPause(draft), PAUSE);
    later();
    return later.cancel;
  }, [draft]);

  return (
    <Field
      role="searchbox"
      hideLabel
      icon="search"
      placeholder={field.label}
      maxLength={100}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      submitBehavior="submit"
      style={compact ? styles.filling : styles.box}
      {...field}
      value={text}
      onChangeText={setDraft}
      onSubmitEditing={() => {
        report(text);
        onSubmit?.(text);
      }}
      trailing={
        text !== "" && (
          <Touchable
            aria-label="Clear"
            tabIndex={-1}
            onPress={() => report("")}
          >
            <Icon name="close-circle" size={20} tone="soft" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { width: 260 },
  filling: { flexGrow: 1, flexBasis: 180 },
});
