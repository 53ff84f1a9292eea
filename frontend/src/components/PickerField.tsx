import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import type { Choice } from "@/components/ChoiceList";
import { FieldFrame, type FieldFrameProps } from "@/components/FieldFrame";
import { FieldValue } from "@/components/FieldValue";
import { Sheet } from "@/components/Sheet";
import { fonts } from "@/constants/typography";
import { themedStyles } from "@/hooks/useTheme";

interface PickerFieldProps<Value extends string> extends FieldFrameProps {
  /** To let the choice be cleared, include an option whose value is "". */
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** The system's own list: a menu in the browser, a dialog on Android, a wheel in a sheet on iOS. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = "Choose…",
  ...frame
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const [active, setActive] = useState(false);
  const chosen = options.find((option) => option.value === (value ?? ""));
  const isWheel = Platform.OS === "ios";
  const open = (): void => setActive(true);
  const close = (): void => setActive(false);
  // Removing the placeholder after a choice would shift the rows of a wheel that is still open.
  const needsPlaceholder = isWheel
    ? options.every((option) => option.value !== "")
    : !chosen;
  const items = needsPlaceholder
    ? [{ value: "", label: placeholder }, ...options]
    : options;

  const picker = (
    <Picker<string>
      {...(Platform.OS === "web"
        ? { "aria-label": frame.label }
        : { accessibilityLabel: frame.label, prompt: frame.label })}
      {...(isWheel
        ? { itemStyle: styles.wheel }
        : { style: styles.cover, onFocus: open, onBlur: close })}
      enabled={!frame.disabled}
      selectedValue={chosen?.value ?? ""}
      onValueChange={(picked) => {
        const option = options.find((candidate) => candidate.value === picked);
        if (option) onChange(option.value);
      }}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frame} focused={active}>
      <FieldValue
        label={frame.label}
        text={chosen?.label}
        placeholder={placeholder}
        icon="chevron-down"
        disabled={frame.disabled}
        onPress={isWheel ? open : undefined}
      />
      {isWheel ? (
        <Sheet
          visible={active}
          title={frame.label}
          onClose={close}
          footer={<ActionButton label="Done" onPress={close} />}
        >
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    // The real control lies unseen over our drawing of it. A browser's menu still takes these colours.
    cover: {
      position: "absolute",
      width: "100%",
      height: "100%",
      opacity: 0,
      cursor: "pointer",
      color: p.ink,
      backgroundColor: p.card,
      fontFamily: fonts.regular,
      fontSize: m.fieldText,
    },
    wheel: { color: p.ink, fontFamily: fonts.regular },
  }),
);
