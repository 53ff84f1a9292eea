import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { fieldInset } from "@/components/FieldFrame";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";

interface FieldValueProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  /** Left out where the system's own control lies on top and takes the taps. */
  onPress?: () => void;
  disabled?: boolean;
}

/** The inside of a field whose value is chosen, not typed. */
export function FieldValue({
  label,
  text,
  placeholder,
  icon,
  onPress,
  disabled,
}: FieldValueProps): ReactElement {
  const content = (
    <>
      <Txt tone={text ? "ink" : "soft"} numberOfLines={1} style={styles.text}>
        {text ?? placeholder}
      </Txt>
      <Icon name={icon} size={20} />
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      aria-valuetext={text ?? placeholder}
      disabled={disabled}
      onPress={onPress}
      style={styles.value}
    >
      {content}
    </Touchable>
  ) : (
    <View aria-hidden style={styles.value}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: fieldInset,
  },
  text: { flex: 1 },
});
