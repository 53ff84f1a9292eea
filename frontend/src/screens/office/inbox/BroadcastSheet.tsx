import { sendBroadcast } from "@milkshed/domain/endpoints/messages";
import { plural } from "@milkshed/domain/format";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useRef, useState } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Field } from "@/components/Field";
import { useRuntime } from "@/hooks/useRuntime";
import { useCall } from "@/hooks/useUser";
import { showToast } from "@/stores/toast";

interface BroadcastSheetProps {
  onShift: number;
  onClose: () => void;
}

export function BroadcastSheet({
  onShift,
  onClose,
}: BroadcastSheetProps): ReactElement {
  const { services } = useRuntime();
  const call = useCall();
  const [text, setText] = useState("");
  const [tried, setTried] = useState(false);
  const attempt = useRef<{ id: string; body: string } | null>(null);
  const { data: body, error } = sendBroadcast.body.shape.body.safeParse(text);

  async function send(): Promise<void> {
    setTried(true);
    if (!body) return;
    // The same words keep the same id, so a second try after a lost reply writes to nobody twice.
    if (attempt.current?.body !== body)
      attempt.current = { id: randomUUID(), body };
    const sentAt = new Date(services.now()).toISOString();
    const { recipients } = await call(sendBroadcast, {
      body: { ...attempt.current, sentAt },
    });
    showToast({ title: `Sent to ${plural(recipients, "hauler")}` });
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title="Write to everyone on shift"
      subtitle={`${plural(onShift, "hauler")} on shift. Replies come back in each one’s own thread.`}
      confirmLabel="Send to everyone"
      dirty={text.trim() !== ""}
      onConfirm={send}
      onClose={onClose}
    >
      <Field
        multiline
        autoFocus
        label="Message to everyone"
        value={text}
        onChangeText={setText}
        error={tried ? error?.issues[0]?.message : null}
      />
    </ConfirmSheet>
  );
}
