import type { TextStyle } from "react-native";

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  heavy: "Inter_800ExtraBold",
} as const;

/** Above this system font scale, rows stack and text that starts large stops growing. */
export const LARGE_FONT_SCALE = 1.4;

function face(
  weight: keyof typeof fonts,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: fonts[weight], fontSize, lineHeight, letterSpacing };
}

const phone = {
  display: face("heavy", 40, 48, -1),
  figure: face("heavy", 26, 32, -0.6),
  stat: face("heavy", 22, 28, -0.5),
  title: face("heavy", 26, 32, -0.6),
  heading: face("heavy", 22, 28, -0.4),
  subheading: face("semibold", 18, 24),
  action: face("semibold", 17, 22),
  strong: face("semibold", 16, 21),
  body: face("regular", 16, 22),
  callout: face("semibold", 15, 20),
  label: face("semibold", 14, 19),
  small: face("regular", 14, 19),
  tag: face("semibold", 13, 17),
};

const desk: typeof phone = {
  ...phone,
  display: face("heavy", 34, 42, -0.8),
  heading: face("heavy", 20, 26, -0.4),
  action: face("semibold", 14, 19),
  strong: face("semibold", 15, 20),
  body: face("regular", 15, 21),
  callout: face("semibold", 14, 19),
  small: face("regular", 13, 18),
};

export const typeScale = { phone, desk };

export type TextVariant = keyof typeof phone;
