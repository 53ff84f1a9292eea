import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius } from "@/constants/metrics";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { themedStyles } from "@/hooks/useTheme";

const WORDS_FROM_WIDTH = 960;

interface DevButtonProps {
  label: string;
  /** What a narrow window shows beside the icon. */
  short?: string;
  icon?: IconName;
  on?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

export function DevButton({
  label,
  short,
  icon,
  on,
  disabled,
  onPress,
}: DevButtonProps): ReactElement {
  const styles = useStyles();
  const { run, running } = useSingleFlight();
  const words = useWindowDimensions().width < WORDS_FROM_WIDTH ? short : label;
  const lit = on || running;
  const tone = lit ? "onBrand" : disabled ? "edge" : "ink";
  return (
    <div title={label}>
      <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={() => void run(onPress)}
        style={[styles.button, lit && styles.lit]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {words ? (
          <Txt variant="tag" tone={tone}>
            {words}
          </Txt>
        ) : null}
      </Touchable>
    </div>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    button: {
      height: 32,
      flexDirection: "row",
      alignItems: "center",
      gap: 5,
      paddingHorizontal: 8,
      borderRadius: radius.chip,
      backgroundColor: p.line,
    },
    lit: { backgroundColor: p.brand },
  }),
);
