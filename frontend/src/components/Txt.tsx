import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/palette";
import { typeScale, type TextVariant } from "@/constants/typography";
import { useDensity } from "@/hooks/useDensity";
import { usePalette } from "@/hooks/useTheme";

export interface TxtProps extends TextProps {
  variant?: TextVariant;
  /** Any colour token. */
  tone?: ColorName;
  align?: "left" | "center" | "right";
  /** Equal-width digits, for weights in a column. The number variants always have them. */
  tabular?: boolean;
}

const headingLevels: Partial<Record<TextVariant, number>> = {
  title: 1,
  heading: 2,
};
const numberVariants: TextVariant[] = ["display", "figure", "stat"];

export function Txt({
  variant = "body",
  tone = "ink",
  align,
  tabular,
  style,
  ...text
}: TxtProps): ReactElement {
  const colors = usePalette();
  const face = typeScale[useDensity()][variant];
  const level = headingLevels[variant];
  const isNumber = numberVariants.includes(variant);
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      // Type that starts large grows less, as the system's own does, so that a weight stays on one line.
      maxFontSizeMultiplier={level || isNumber ? 1.4 : 2}
      {...text}
      style={[
        face,
        { color: colors[tone], textAlign: align },
        (tabular ?? isNumber) && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
