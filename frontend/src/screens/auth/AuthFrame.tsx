import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { BrandMark } from "@/components/BrandMark";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";

interface AuthFrameProps {
  /** Without one, the product's name heads the page. */
  title?: string;
  subtitle: string;
  /** Under the card. The way back to Sign-in, unless given. */
  below?: ReactNode;
  children: ReactNode;
}

/** The mark and the card that the signed-out screens share. */
export function AuthFrame({
  title,
  subtitle,
  below,
  children,
}: AuthFrameProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen contentStyle={styles.column}>
      <View style={styles.above} />
      <View style={styles.heading}>
        <BrandMark size={title ? 64 : 84} />
        <Txt variant="title" align="center" style={!title && styles.name}>
          {title ?? "Milkshed"}
        </Txt>
        <Txt tone="soft" align="center" style={styles.subtitle}>
          {subtitle}
        </Txt>
      </View>
      <Panel role="form" style={styles.card}>
        {children}
      </Panel>
      {below ?? (
        <ActionButton
          label="Back to sign-in"
          icon="arrow-back"
          variant="plain"
          compact
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.beneath} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 440 },
  above: { flexGrow: 2 },
  beneath: { flexGrow: 3 },
  heading: { alignItems: "center", gap: space.md, marginBottom: space.gutter },
  name: { fontSize: 34, lineHeight: 42 },
  subtitle: { maxWidth: "100%" },
  card: { padding: space.gutter, gap: space.lg },
});
