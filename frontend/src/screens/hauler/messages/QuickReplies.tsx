import { type ReactElement, useRef } from "react";
import { ActionButton } from "@/components/ActionButton";
import { HorizontalScroll } from "../HorizontalScroll";

const replies = ["Got it", "At the plant", "Call me", "Running late"];

/** A gloved thumb often lands twice. */
const DOUBLE_TAP_MS = 700;

export function QuickReplies({
  onSend,
}: {
  onSend: (body: string) => Promise<void>;
}): ReactElement {
  const justSent = useRef(new Set<string>());

  async function send(reply: string): Promise<void> {
    if (justSent.current.has(reply)) return;
    justSent.current.add(reply);
    setTimeout(() => justSent.current.delete(reply), DOUBLE_TAP_MS);
    await onSend(reply);
  }

  return (
    <HorizontalScroll>
      {replies.map((reply) => (
        <ActionButton
          key={reply}
          compact
          variant="outline"
          label={reply}
          onPress={() => send(reply)}
        />
      ))}
    </HorizontalScroll>
  );
}
