import { useRef, useState, useSyncExternalStore, type RefObject } from "react";
import {
  Keyboard,
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from "react-native";

/** Kept visible below a focused field, for its error and the next field or button. */
const FIELD_BOTTOM_MARGIN = 96;

function watchKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}

/** Props for a ScrollView that holds fields: the focused one stays in sight when the keyboard takes its room. */
export function useFormScroll(): ScrollViewProps & {
  ref: RefObject<ScrollView | null>;
} {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const holdsFocus = useRef(false);
  const [overflows, setOverflows] = useState(false);

  function checkOverflow(): void {
    const node: Element | undefined = ref.current?.getScrollableNode();
    if (node) setOverflows(node.scrollHeight > node.clientHeight);
  }

  function revealFocusedField(): void {
    if (!holdsFocus.current) return;
    ref.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, top, _width, height) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_left, fieldTop, _fieldWidth, fieldHeight) => {
            const hiddenHeight =
              fieldTop + fieldHeight + FIELD_BOTTOM_MARGIN - (top + height);
            // In a short viewport the top of the field takes priority over the margin.
            const scrollDistance = Math.min(hiddenHeight, fieldTop - top);
            if (scrollDistance > 0)
              ref.current?.scrollTo({ y: offset.current + scrollDistance });
          },
        );
      });
  }

  // Browsers scroll to the focused field themselves, but arrow keys scroll only what can take the focus.
  if (Platform.OS === "web")
    return {
      ref,
      keyboardShouldPersistTaps: "handled",
      tabIndex: overflows ? 0 : undefined,
      onLayout: checkOverflow,
      onContentSizeChange: checkOverflow,
    };

  return {
    ref,
    keyboardShouldPersistTaps: "handled",
    scrollEventThrottle: 32,
    onScroll: (event) => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: revealFocusedField,
    onFocus: () => {
      holdsFocus.current = true;
      revealFocusedField();
    },
    onBlur: () => {
      holdsFocus.current = false;
    },
  };
}
