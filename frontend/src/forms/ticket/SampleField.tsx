import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from "react";
import { useWatch } from "react-hook-form";
import { codeEntry } from "@/components/codeEntry";
import { Icon } from "@/components/Icon";
import { sampleIssue } from "./readTicket";
import { TicketBox } from "./TicketBox";
import type { SampleCheck } from "./useSampleCheck";
import { type TicketFormProps, useShownIssue } from "./useTicketForm";

/** A code typed by hand is checked once the keys pause, since "S-100" is on the way to "S-1001". */
const typingPauseMs = 500;

interface SampleFieldProps extends TicketFormProps {
  sampleCheck: SampleCheck;
  /** Draws the scan button, where there is a camera. */
  scanButton?: (onCode: (code: string) => void) => ReactNode;
  disabled?: boolean;
}

export function SampleField({
  form,
  facts,
  sampleCheck,
  scanButton,
  disabled,
}: SampleFieldProps): ReactElement {
  const typed = useWatch({ control: form.control, name: "sample" });
  const issue = sampleIssue(typed, facts);
  const shown = useShownIssue(form, issue);

  function check(code: string): void {
    // After a failed look-up the code stays unchecked, and Save looks again.
    sampleCheck.check(code).catch(sampleCheck.forget);
  }

  const checkTyped = useEffectEvent(check);
  useEffect(() => {
    const timer = setTimeout(() => checkTyped(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);

  function takeScan(code: string): void {
    sampleCheck.forget();
    form.setValue("sample", code, { shouldDirty: true });
    check(code);
  }

  return (
    <TicketBox
      big
      form={form}
      name="sample"
      label="Sample vial"
      disabled={disabled}
      error={shown.message}
      {...codeEntry(typed, check)}
      onChangeText={() => {
        sampleCheck.forget();
        shown.onChangeText();
      }}
      onBlur={shown.onBlur}
      trailing={
        sampleCheck.sampleOn === null &&
        !issue && <Icon name="checkmark-circle" tone="ok" />
      }
      beside={scanButton?.(takeScan)}
    />
  );
}
