import { codeKey } from "@milkshed/domain/barcodes";
import { type ReactElement, useState } from "react";
import { PickerField } from "@/components/PickerField";
import { ScanButton } from "@/components/ScanButton";

interface PickOrScanFieldProps {
  label: string;
  kind: "truck" | "plant";
  options: { value: string; label: string; barcode: string }[];
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** Off at a desk, which has no scanner. */
  scan?: boolean;
}

/** A list to pick from, with a scanner that picks by label. */
export function PickOrScanField({
  kind,
  value,
  onChange,
  error,
  scan = true,
  ...picker
}: PickOrScanFieldProps): ReactElement {
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  function takeCode(code: string): void {
    const match = picker.options.find(
      ({ barcode }) => codeKey(barcode) === codeKey(code),
    );
    setUnknownCode(match ? null : code);
    onChange(match?.value ?? "");
  }

  return (
    <PickerField
      {...picker}
      placeholder={`Pick a ${kind}`}
      value={value || null}
      onChange={onChange}
      error={
        unknownCode && !value
          ? `No ${kind} in use has the code ${unknownCode}. Pick it from the list.`
          : error
      }
      beside={
        scan && (
          <ScanButton
            label={`Scan ${kind}`}
            hint={`Point at the ${kind}’s label`}
            onCode={takeCode}
          />
        )
      }
    />
  );
}
