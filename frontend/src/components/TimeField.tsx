import type { ReactElement } from "react";
import { MomentField } from "@/components/MomentField";
import type { MomentFieldProps } from "@/components/MomentField.types";

/** A time of day, as "HH:mm". */
export function TimeField(
  props: Omit<MomentFieldProps, "mode" | "min" | "max">,
): ReactElement {
  return <MomentField {...props} mode="time" />;
}
