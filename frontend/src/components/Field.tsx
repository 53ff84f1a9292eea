import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from "react-native";
import {
  FieldFrame,
  fieldInset,
  type FieldFrameProps,
} from "@/components/FieldFrame";
import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { fonts, LARGE_FONT_SCALE } from "@/constants/typography";
import { themedStyles, usePalette } from "@/hooks/useTheme";

export interface FieldProps
  extends FieldFrameProps, Omit<TextInputProps, "style"> {
  icon?: IconName;
  /** A unit at the right of the box. */
  suffix?: string;
  /** An element at the right of the box, such as a tick. */
  trailing?: ReactNode;
  /** Large type, for readings, weights and codes. */
  big?: boolean;
  /** Styles the text input itself, for example its height. */
  inputStyle?: TextInputProps["style"];
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  invalid,
  hint,
  beside,
  disabled,
  style,
  icon,
  suffix,
  trailing,
  big,
  inputStyle,
  secureTextEntry,
  onFocus,
  onBlur,
  ref,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => box.current,
    [],
  );

  // A thumb that lands on the icon or the unit means the field.
  const focusOnTap = {
    onStartShouldSetResponder: () => true,
    onResponderRelease: () => box.current?.focus(),
  };
  const keepsFocus =
    input.returnKeyType === "next" || input.submitBehavior === "submit";

  return (
    <FieldFrame
      {...{
        label,
        hideLabel,
        error,
        invalid,
        hint,
        beside,
        disabled,
        style,
        focused,
      }}
    >
      {icon && (
        <View {...focusOnTap} style={styles.start}>
          <Icon name={icon} size={20} />
        </View>
      )}
      <TextInput
        ref={box}
        aria-label={label}
        aria-invalid={invalid || Boolean(error)}
        accessibilityHint={error ?? hint}
        readOnly={disabled}
        secureTextEntry={secureTextEntry && !revealed}
        placeholderTextColor={colors.soft}
        cursorColor={colors.link}
        maxFontSizeMultiplier={big ? LARGE_FONT_SCALE : 2}
        // Naming a return key also makes iOS put a Done or Next bar over a number pad, which has none.
        returnKeyType={input.multiline ? undefined : "done"}
        {...(secureTextEntry && literalText)}
        {...(keepsFocus && submitWithoutBlur)}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.afterIcon,
          big && styles.big,
          input.multiline && styles.multiline,
          inputStyle,
        ]}
      />
      {suffix ? (
        <View {...focusOnTap} style={styles.end}>
          <Txt
            variant="small"
            tone="soft"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {suffix}
          </Txt>
        </View>
      ) : null}
      {trailing ? <View style={styles.end}>{trailing}</View> : null}
      {secureTextEntry && (
        <IconButton
          icon={revealed ? "eye-off-outline" : "eye-outline"}
          label={revealed ? "Hide what I typed" : "Show what I typed"}
          onPress={() => setRevealed(!revealed)}
          style={styles.eye}
        />
      )}
    </FieldFrame>
  );
}

const literalText: TextInputProps = {
  autoCapitalize: "none",
  autoCorrect: false,
};

// react-native-web knows this behaviour only by its older name.
const submitWithoutBlur: TextInputProps =
  Platform.OS === "web"
    ? { blurOnSubmit: false }
    : { submitBehavior: "submit" };

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: m.control,
      paddingHorizontal: fieldInset,
      paddingVertical: 0,
      color: p.ink,
      fontFamily: fonts.regular,
      fontSize: m.fieldText,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    afterIcon: { paddingLeft: 10 },
    big: { fontFamily: fonts.semibold, fontSize: m.bigFieldText },
    multiline: {
      minHeight: m.control + space.xxl,
      maxHeight: 160,
      paddingTop: space.md,
      paddingBottom: space.md,
      textAlignVertical: "top",
    },
    start: {
      alignSelf: "stretch",
      justifyContent: "center",
      paddingLeft: fieldInset,
    },
    end: {
      alignSelf: "stretch",
      justifyContent: "center",
      paddingRight: fieldInset,
    },
    eye: { marginRight: space.xs },
  }),
);
