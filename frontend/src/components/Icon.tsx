import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import type { ColorName, Tone } from "@/constants/palette";
import { usePalette } from "@/hooks/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** The icon that a message of each tone has unless it names its own. */
export const toneIcons: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  brand: "information-circle-outline",
  info: "information-circle",
  ok: "checkmark-circle",
  warn: "warning",
  danger: "alert-circle",
  alarm: "alert-circle",
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration: screen readers get the words beside it instead. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = "ink",
}: IconProps): ReactElement {
  const colors = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
});
