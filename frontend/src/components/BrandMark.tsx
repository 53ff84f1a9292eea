import type { ReactElement } from "react";
import { Image } from "react-native";
import mark from "../../assets/mark.png";

/** The milk drop on coral. It always stands beside the name, so screen readers skip it. */
export function BrandMark({ size = 84 }: { size?: number }): ReactElement {
  return (
    <Image aria-hidden source={mark} style={{ width: size, height: size }} />
  );
}
