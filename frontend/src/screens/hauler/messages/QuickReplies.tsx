import { type ReactElement, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { space } from "@/constants/metrics";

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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.replies}
    >
      {replies.map((reply) => (
        <ActionButton
          key={reply}
          compact
          variant="outline"
          label={reply}
          onPress={() => send(reply)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Runs to the screen's edges, so that a cut-off reply shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  replies: { gap: space.sm, paddingHorizontal: space.gutter },
});
