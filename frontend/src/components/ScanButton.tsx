import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { CodeReader } from "@/components/CodeReader";
import { IconButton } from "@/components/IconButton";

interface ScanButtonProps {
  /** The button's name and the reader's title, such as "Scan truck". */
  label: string;
  hint: string;
  onCode: (code: string) => void;
  disabled?: boolean;
}

/** The coral square beside a field, with the reader that it opens. */
export function ScanButton({
  label,
  hint,
  onCode,
  disabled,
}: ScanButtonProps): ReactElement {
  const [reading, setReading] = useState(false);

  // The code is handed over once the reader has gone, so that the caller can focus the next field.
  const [scan, setScan] = useState<{ code: string } | null>(null);
  const report = useEffectEvent(onCode);
  useEffect(() => {
    if (scan) report(scan.code);
  }, [scan]);

  return (
    <>
      <IconButton
        variant="primary"
        icon="barcode-outline"
        label={label}
        disabled={disabled}
        onPress={() => setReading(true)}
      />
      <CodeReader
        visible={reading}
        title={label}
        hint={hint}
        onClose={() => setReading(false)}
        onCode={(code) => {
          setReading(false);
          setScan({ code });
        }}
      />
    </>
  );
}
