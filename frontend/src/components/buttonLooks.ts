import type { ViewStyle } from "react-native";
import type { ColorName, Palette } from "@/constants/palette";

interface Look {
  ink: ColorName;
  fill?: ColorName;
  hover?: ColorName;
  border?: ColorName;
}

const looks = {
  primary: { ink: "onBrand", fill: "brand", hover: "brandHover" },
  outline: { ink: "ink", border: "edge", hover: "well" },
  light: { ink: "onBrand", fill: "milk" },
  danger: { ink: "onAlarm", fill: "alarm" },
  link: { ink: "link", hover: "well" },
  plain: { ink: "ink", hover: "well" },
} satisfies Record<string, Look>;

export type ButtonVariant = keyof typeof looks;

interface ButtonLook {
  ink: ColorName;
  surface: ViewStyle;
  hover?: ViewStyle;
}

/** The colours that ActionButton and IconButton share. */
export function buttonLook(
  colors: Palette,
  variant: ButtonVariant,
  disabled: boolean,
): ButtonLook {
  const { ink, fill, hover, border }: Look = looks[variant];
  return {
    ink: disabled ? "soft" : ink,
    surface: {
      ...(fill && { backgroundColor: colors[disabled ? "line" : fill] }),
      ...(border && { borderWidth: 1, borderColor: colors[border] }),
      ...(disabled && { opacity: fill ? 0.8 : 0.55 }),
    },
    hover: hover && { backgroundColor: colors[hover] },
  };
}
