import { codeKey } from "@milkshed/domain/barcodes";
import { checkSample } from "@milkshed/domain/endpoints/sync";
import type { TicketFacts } from "@milkshed/domain/ticket-checks";
import { barcode as barcodeSchema } from "@milkshed/domain/values";
import { useRef, useState } from "react";
import { useCall } from "@/hooks/useUser";

type SampleOn = TicketFacts["sampleOn"];

interface SampleSources {
  ticketId: string;
  /** The code that the ticket already holds by right, which needs no check. */
  ownCode?: string | null;
  /** Looks on this device. */
  findLocally?: (barcode: string) => Promise<SampleOn>;
}

export interface SampleCheck {
  /** What else carries the code. Undefined until it has been looked for. */
  sampleOn: SampleOn | undefined;
  /** Resolves with this device's answer. The server's comes when it comes, and nothing waits for it. */
  check: (code: string) => Promise<SampleOn>;
  /** Drops the answer, and any on its way, because the code has changed. */
  forget: () => void;
}

export function useSampleCheck({
  ticketId,
  ownCode,
  findLocally,
}: SampleSources): SampleCheck {
  const call = useCall();
  const [sampleOn, setSampleOn] = useState<SampleOn>();
  const asked = useRef<string | null>(null);

  async function askServer(barcode: string): Promise<void> {
    // With no answer the ticket is still checked when it reaches the server.
    const reply = await call(checkSample, {
      query: { barcode, exceptTicketId: ticketId },
    }).catch(() => null);
    if (reply?.used && asked.current === codeKey(barcode))
      setSampleOn("ticket");
  }

  async function check(code: string): Promise<SampleOn> {
    const barcode = barcodeSchema.safeParse(code.trim()).data;
    if (barcode === undefined) return null;
    const key = codeKey(barcode);
    const isNew = asked.current !== key;
    const isOwn = key === codeKey(ownCode ?? "");
    asked.current = key;

    const found = isOwn ? null : ((await findLocally?.(barcode)) ?? null);
    if (asked.current !== key) return found;
    if (isNew || found) setSampleOn(found);
    if (isNew && !isOwn && !found) void askServer(barcode);
    return found;
  }

  function forget(): void {
    asked.current = null;
    setSampleOn(undefined);
  }

  return { sampleOn, check, forget };
}
