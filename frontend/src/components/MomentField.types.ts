import type { FieldFrameProps } from "@/components/FieldFrame";

export interface MomentFieldProps extends FieldFrameProps {
  mode: "date" | "time";
  /** "yyyy-MM-dd" or "HH:mm" as a wall clock shows it, in no time zone. Empty when not set. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest date on offer. */
  min?: string;
  /** The latest date on offer. */
  max?: string;
}
