import { useWindowDimensions } from "react-native";
import { LARGE_FONT_SCALE } from "@/constants/typography";

/** True when the system font is too large for two texts to share a row. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
