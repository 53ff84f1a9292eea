import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { codeEntry } from "@/components/codeEntry";
import { EmptyState } from "@/components/EmptyState";
import { Field } from "@/components/Field";
import { IconButton } from "@/components/IconButton";
import { LoadingState } from "@/components/LoadingState";
import { Overlay } from "@/components/Overlay";
import { ScanFrame } from "@/components/ScanFrame";
import { Screen } from "@/components/Screen";
import { radius } from "@/constants/metrics";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useHauler } from "@/hooks/useHauler";
import { ThemeContext, themedStyles } from "@/hooks/useTheme";

interface CodeReaderProps {
  visible: boolean;
  title: string;
  /** Where the label is, such as "Point at the label on the vial". */
  hint: string;
  /** Called once for each opening. The caller then hides the reader. */
  onCode: (code: string) => void;
  onClose: () => void;
}

/** The full-screen scanner for tanks, vials, trucks and plants. */
export function CodeReader({
  visible,
  ...reader
}: CodeReaderProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay label={reader.title} onClose={reader.onClose}>
      <StatusBar style="light" />
      <ThemeContext value="night">
        <OpenReader {...reader} />
      </ThemeContext>
    </Overlay>
  );
}

function OpenReader({
  title,
  hint,
  onCode,
  onClose,
}: Omit<CodeReaderProps, "visible">): ReactElement {
  const styles = useStyles();
  const { scanner } = useHauler();
  const permitted = useCameraAccess(scanner);
  const [failed, setFailed] = useState(false);
  const access = failed ? "unavailable" : permitted;
  const [torch, setTorch] = useState(false);
  const [typed, setTyped] = useState("");
  const [byHand, setByHand] = useState(false);

  // The camera reports a label many times a second. Only the first code is kept.
  const [code, setCode] = useState("");
  const accept = (read: string): void =>
    setCode((first) => first || read.trim());
  const report = useEffectEvent(onCode);
  useEffect(() => {
    if (!code) return;
    void notificationAsync(NotificationFeedbackType.Success);
    report(code);
  }, [code]);

  return (
    <Screen
      title={title}
      scroll={false}
      trailing={
        <>
          {access === "ready" && (
            <IconButton
              variant={torch ? "primary" : "outline"}
              icon={torch ? "flashlight" : "flashlight-outline"}
              label={torch ? "Turn torch off" : "Turn torch on"}
              onPress={() => setTorch(!torch)}
            />
          )}
          <IconButton
            variant="outline"
            icon="close"
            label="Close"
            onPress={onClose}
          />
        </>
      }
      footer={
        // The field is focused from the start for scanners that type, but the keyboard would hide
        // the camera. It comes up, by mounting the field afresh, only when the field is tapped.
        <Field
          key={String(byHand)}
          autoFocus
          showSoftInputOnFocus={byHand}
          onTouchEnd={() => setByHand(true)}
          big
          label="Type the code"
          value={typed}
          onChangeText={setTyped}
          {...codeEntry(typed, accept)}
          beside={
            <ActionButton
              label="Use code"
              disabled={!typed.trim()}
              onPress={() => accept(typed)}
            />
          }
        />
      }
    >
      <View style={styles.window}>
        {access === "checking" && <LoadingState label="Starting the camera…" />}
        {access === "ready" && (
          <>
            <scanner.Viewfinder
              torch={torch}
              onCode={accept}
              onUnavailable={() => setFailed(true)}
            />
            <ScanFrame hint={hint} />
          </>
        )}
        {access === "denied" && (
          <EmptyState
            icon="videocam-off-outline"
            title="The camera is turned off"
            body={`Allow the camera in ${scanner.openSettings ? "Settings" : "this browser’s site settings"}, or type the code from the label.`}
            action={
              scanner.openSettings && {
                label: "Open Settings",
                onPress: () => scanner.openSettings?.(),
              }
            }
          />
        )}
        {access === "unavailable" && (
          <EmptyState
            icon="videocam-off-outline"
            title="No camera to scan with"
            body="Type the code that is printed under the bars."
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    window: {
      flex: 1,
      overflow: "hidden",
      borderRadius: radius.hero,
      backgroundColor: p.card,
    },
  }),
);
