import type { ReactElement } from "react";
import { codeEntry } from "@/components/codeEntry";
import { Field, type FieldProps } from "@/components/Field";
import { ScanButton } from "@/components/ScanButton";

interface CodeFieldProps extends Omit<FieldProps, "beside"> {
  /** The scan button's name and the reader's title. */
  scanLabel: string;
  scanHint: string;
  /** A whole code has arrived, by a scan or by Enter or Tab after typing. */
  onCode?: (code: string) => void;
}

/** A field for a barcode, which can be scanned or typed. */
export function CodeField({
  scanLabel,
  scanHint,
  onCode,
  ...field
}: CodeFieldProps): ReactElement {
  function takeScan(code: string): void {
    field.onChangeText?.(code);
    onCode?.(code);
  }
  return (
    <Field
      big
      {...codeEntry(field.value ?? "", onCode)}
      {...field}
      beside={
        <ScanButton
          label={scanLabel}
          hint={scanHint}
          disabled={field.disabled}
          onCode={takeScan}
        />
      }
    />
  );
}
