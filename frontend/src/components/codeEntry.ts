import { Platform, type TextInputProps } from "react-native";

/** Input props for a code that is typed by hand, or by a Bluetooth scanner that ends it with Enter or Tab. */
export function codeEntry(
  text: string,
  onCode?: (code: string) => void,
): Omit<TextInputProps, "style"> {
  const code = text.trim();
  function submit(): void {
    if (code) onCode?.(code);
  }
  return {
    autoCapitalize: "characters",
    autoComplete: "off",
    autoCorrect: false,
    spellCheck: false,
    onSubmitEditing: submit,
    onKeyPress: (event) => {
      const press = event.nativeEvent;
      const backwards = "shiftKey" in press && press.shiftKey;
      if (!["Tab", "\t"].includes(press.key) || backwards) return;
      submit();
      // Where the caller has moved the focus on, Tab must not move it a second time.
      if (
        Platform.OS === "web" &&
        !Object.is(document.activeElement, event.target)
      )
        event.preventDefault();
    },
  };
}
