import type { Message } from "@milkshed/domain/records/message";
import { showToast, useToast } from "@/stores/toast";
import { threadInView } from "./threadInView";

/** Shows an incoming message at the top of the screen, unless its thread is already in view. */
export function toastMessage(message: Message, openThread: () => void): void {
  if (threadInView.getState() === message.conversationId) return;
  // An open sheet would stay over the thread, and may hold typed text.
  const overSheet = useToast.getState().hosts.length > 1;
  showToast({
    tone: "brand",
    icon: "chatbubble-ellipses",
    title: message.senderName,
    body: message.body,
    onPress: overSheet ? undefined : openThread,
  });
}
