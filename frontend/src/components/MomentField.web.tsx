import { useState, type CSSProperties, type ReactElement } from "react";
import { FieldFrame, fieldInset } from "@/components/FieldFrame";
import type { MomentFieldProps } from "@/components/MomentField.types";
import { metrics } from "@/constants/metrics";
import { fonts } from "@/constants/typography";
import { useDensity } from "@/hooks/useDensity";
import { usePalette } from "@/hooks/useTheme";

/** The browser's own date or time input, behind DateField and TimeField. */
export function MomentField({
  mode,
  value,
  onChange,
  min,
  max,
  ...frame
}: MomentFieldProps): ReactElement {
  const colors = usePalette();
  const { fieldText } = metrics[useDensity()];
  const [focused, setFocused] = useState(false);
  // A half-typed date reads as empty. Holding that here stops a parent's fallback from overwriting it.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <FieldFrame {...frame} focused={focused}>
      <input
        type={mode}
        aria-label={frame.label}
        aria-invalid={frame.invalid || Boolean(frame.error)}
        disabled={frame.disabled}
        value={halfTyped ? "" : value}
        min={min}
        // With no latest date, browsers take years of six digits.
        max={mode === "date" ? (max ?? "9999-12-31") : undefined}
        onChange={({ target }) => {
          setHalfTyped(target.value === "");
          onChange(target.value);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setHalfTyped(false);
        }}
        style={{ ...inputStyle, color: colors.ink, fontSize: fieldText }}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: "stretch",
  minWidth: 0,
  padding: `0 ${fieldInset}px`,
  border: 0,
  outline: 0,
  background: "none",
  fontFamily: fonts.regular,
};
