import type { Message } from "@milkshed/domain/records/message";
import { showToast } from "@/stores/toast";
import { threadInView } from "./threadInView";

/** Shows an incoming message at the top of the screen, unless its thread is already in view. */
export function toastMessage(message: Message, openThread: () => void): void {
  if (threadInView.getState() === message.conversationId) return;
  showToast({
    tone: "brand",
    icon: "chatbubble-ellipses",
    title: message.senderName,
    body: message.body,
    onPress: openThread,
  });
}
