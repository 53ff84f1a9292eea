import { useIsFocused } from "@react-navigation/native";
import {
  type RefCallback,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from "react";
import type { View } from "react-native";
import { useAppInFront } from "@/hooks/useAppInFront";
import { threadInView } from "../threadInView";

/** The pause before each look, which lets the layout settle and spaces the looks out during a scroll. */
const SETTLE_MS = 150;

interface Span {
  top: number;
  height: number;
}

function measure(view: View): Promise<Span> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) =>
      resolve({ top, height }),
    ),
  );
}

/** Half of the message is in the frame, or for a very long one, it fills half of the frame. */
function isShowing(message: Span, frame: Span): boolean {
  const overlap =
    Math.min(message.top + message.height, frame.top + frame.height) -
    Math.max(message.top, frame.top);
  return overlap > Math.min(message.height, frame.height) / 2;
}

interface SeenMessages {
  /** For the view that the thread scrolls inside. */
  frameRef: RefObject<View | null>;
  /** Makes the ref for an unread message's view. */
  watch: (id: string) => RefCallback<View>;
  /** Call when the messages may have moved. */
  look: () => void;
  /** The unread messages that the last look did not find on screen. */
  outOfSight: string[];
}

/**
 * Reports unread messages once they are on screen with the app in front. It measures them, because
 * in a browser a list's own viewability goes stale when new rows push the old ones along.
 */
export function useSeenMessages(
  conversationId: string,
  unreadIds: string[],
  onSeen: (ids: string[]) => void,
): SeenMessages {
  const focused = useIsFocused();
  const inView = useAppInFront() && focused;
  const frameRef = useRef<View>(null);
  const [views] = useState(() => new Map<string, View>());
  const [missed, setMissed] = useState<string[]>([]);
  const lookSoon = useRef<(() => void) | null>(null);
  const unreadKey = unreadIds.join();

  useEffect(() => {
    if (!inView) return;
    threadInView.setState(conversationId, true);
    return () => threadInView.setState(null, true);
  }, [inView, conversationId]);

  useEffect(() => {
    if (!inView || !unreadKey) return;
    const ids = unreadKey.split(",");
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function look(): Promise<void> {
      timer = undefined;
      if (!frameRef.current) return;
      const frame = await measure(frameRef.current);
      const showing = await Promise.all(
        ids.map(async (id) => {
          const view = views.get(id);
          return view && isShowing(await measure(view), frame);
        }),
      );
      setMissed(ids.filter((_id, index) => !showing[index]));
      const seen = ids.filter((_id, index) => showing[index]);
      if (seen.length > 0) onSeen(seen);
    }

    lookSoon.current = () => {
      timer ??= setTimeout(look, SETTLE_MS);
    };
    lookSoon.current();
    return () => {
      lookSoon.current = null;
      clearTimeout(timer);
    };
  }, [inView, unreadKey, views, onSeen]);

  return {
    frameRef,
    watch: (id) => (view) => {
      if (view) views.set(id, view);
      else views.delete(id);
    },
    look: () => lookSoon.current?.(),
    outOfSight: unreadIds.filter((id) => missed.includes(id)),
  };
}
