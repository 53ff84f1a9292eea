import { type Dispatch, type SetStateAction, useEffect, useState } from "react";
import { useRuntime } from "@/hooks/useRuntime";
import type { Drafts } from "@/sync/haulSync";

/** Text that outlives the screen and the app. It is null until it has been read back or typed over. */
export function useDraftText(
  drafts: Drafts,
  key: string,
): [string | null, Dispatch<SetStateAction<string | null>>] {
  const runtime = useRuntime();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    async function keepInStep(): Promise<void> {
      if (text) return drafts.write(key, text);
      if (text === "") return drafts.discard(key);
      const kept = await drafts.read(key);
      if (typeof kept === "string") setText((typed) => typed ?? kept);
    }
    keepInStep().catch((error: unknown) =>
      runtime.report("message-draft", error),
    );
  }, [runtime, drafts, key, text]);

  return [text, setText];
}
