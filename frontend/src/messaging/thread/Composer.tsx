import { messageInputSchema } from "@milkshed/domain/records/message";
import { type ReactElement, useState } from "react";
import {
  Platform,
  StyleSheet,
  type TextInputKeyPressEvent,
} from "react-native";
import { Field } from "@/components/Field";
import { IconButton } from "@/components/IconButton";
import { useDensity } from "@/hooks/useDensity";
import { themedStyles } from "@/hooks/useTheme";
import type { Drafts } from "@/sync/haulSync";
import { useDraftText } from "./useDraftText";

interface ComposerProps {
  drafts: Drafts;
  /** Give the composer a new `key` when this changes. */
  conversationId: string;
  /** Resolves once the message is safely queued. */
  onSend: (body: string) => Promise<void>;
}

/** Enter by itself: Shift makes it a new line, and an input method uses it to pick a word. */
function isPlainEnter(press: {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}): boolean {
  return press.key === "Enter" && !press.shiftKey && !press.isComposing;
}

export function Composer({
  drafts,
  conversationId,
  onSend,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const atDesk = useDensity() === "desk";
  const [text, setText] = useDraftText(drafts, `message:${conversationId}`);
  const [failure, setFailure] = useState<string | null>(null);
  const { data: body, error } = messageInputSchema.shape.body.safeParse(text);

  async function send(): Promise<void> {
    if (!body) return;
    // Cleared first, so that the next message can be typed while this one is stored.
    setText("");
    setFailure(null);
    try {
      await onSend(body);
    } catch {
      setText((typed) => (typed ? `${body}\n${typed}` : body));
      setFailure("This message could not be saved. Try again.");
    }
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!isPlainEnter(event.nativeEvent)) return;
    event.preventDefault();
    void send();
  }

  return (
    <Field
      hideLabel
      multiline
      label="Message"
      placeholder="Message"
      autoFocus={atDesk}
      numberOfLines={Platform.OS === "web" ? 1 : undefined}
      value={text ?? ""}
      onChangeText={setText}
      onKeyPress={atDesk ? sendOnEnter : undefined}
      error={text?.trim() ? (error?.issues[0]?.message ?? failure) : null}
      inputStyle={styles.input}
      beside={
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          disabled={!body}
          onPress={() => void send()}
        />
      }
    />
  );
}

const lineHeight = 22;

const useStyles = themedStyles((_p, m) =>
  StyleSheet.create({
    input: {
      lineHeight,
      minHeight: m.control,
      paddingTop: (m.control - lineHeight) / 2,
      paddingBottom: (m.control - lineHeight) / 2,
      // A phone's field grows with its text unasked.
      ...Platform.select<object>({ web: { fieldSizing: "content" } }),
    },
  }),
);
