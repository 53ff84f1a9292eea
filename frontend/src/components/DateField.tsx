import type { ReactElement } from "react";
import { MomentField } from "@/components/MomentField";
import type { MomentFieldProps } from "@/components/MomentField.types";

/** A calendar date, as "yyyy-MM-dd". */
export function DateField(props: Omit<MomentFieldProps, "mode">): ReactElement {
  return <MomentField {...props} mode="date" />;
}
