import { memo, type ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/palette";
import {
  LARGE_FONT_SCALE,
  typeScale,
  type TextVariant,
} from "@/constants/typography";
import { useDensity } from "@/hooks/useDensity";
import { themedStyles } from "@/hooks/useTheme";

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

export const Txt = memo(function Txt({
  variant = "body",
  tone = "ink",
  align,
  tabular,
  style,
  ...text
}: TxtProps): ReactElement {
  const toneStyles = useToneStyles();
  const face = variantStyles[useDensity()][variant];
  const level = headingLevels[variant];
  const isNumber = numberVariants.includes(variant);
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      // Type that starts large grows less, as the system's own does, so that a weight stays on one line.
      maxFontSizeMultiplier={level || isNumber ? LARGE_FONT_SCALE : 2}
      {...text}
      style={[
        face,
        toneStyles[tone],
        align && styles[align],
        (tabular ?? isNumber) && styles.tabular,
        style,
      ]}
    />
  );
});

// In a browser, StyleSheet styles compile to shared CSS classes. Plain objects are inlined on every node.
const variantStyles = {
  phone: StyleSheet.create(typeScale.phone),
  desk: StyleSheet.create(typeScale.desk),
};

const useToneStyles = themedStyles(({ segments, ...colors }) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ),
  ),
);

const styles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  tabular: { fontVariant: ["tabular-nums"] },
});
