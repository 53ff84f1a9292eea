import { formatTime } from "@milkshed/domain/time";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { truckName } from "@/day/names";
import { useHaul } from "@/hooks/useHauler";
import { themedStyles, usePalette } from "@/hooks/useTheme";
import type { HeroContent } from "./heroContent";

export function Hero({
  title,
  detail,
  action,
  aside,
}: HeroContent): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const haul = useHaul();
  const { shift, dairy } = haul;
  const ink = shift ? "onBrand" : "onIdle";

  return (
    <View style={[styles.hero, shift && styles.onShift]}>
      {shift && (
        <LinearGradient
          colors={[colors.brand, colors.brandGradientEnd]}
          style={styles.gradient}
        />
      )}
      <View style={styles.statusLine}>
        <View style={styles.status}>
          <Icon
            name={shift ? "ellipse" : "ellipse-outline"}
            size={10}
            tone={ink}
          />
          <Txt variant="label" tone={ink} style={styles.statusLabel}>
            {shift
              ? `On shift · ${truckName(haul, shift.truckId)}`
              : "Off shift"}
          </Txt>
        </View>
        {shift && (
          <Txt variant="small" tone={ink} maxFontSizeMultiplier={1.3}>
            Since {formatTime(shift.startedAt, dairy.timeZone)}
          </Txt>
        )}
      </View>
      <View>
        <Txt variant="heading" tone={ink}>
          {title}
        </Txt>
        <Txt variant="small" tone={ink}>
          {detail}
        </Txt>
      </View>
      <ActionButton {...action} variant={shift ? "light" : "primary"} />
      {aside && (
        <Touchable onPress={aside.onPress} style={styles.aside}>
          <Txt variant="callout" tone={ink} align="center">
            {aside.label}
          </Txt>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    hero: {
      gap: space.md,
      padding: space.gutter,
      borderRadius: radius.hero,
      backgroundColor: p.idle,
    },
    onShift: { backgroundColor: p.brand, boxShadow: `0 6px 16px ${p.shadow}` },
    gradient: { position: "absolute", inset: 0, borderRadius: radius.hero },
    statusLine: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: space.sm,
    },
    status: {
      flexDirection: "row",
      flexShrink: 1,
      alignItems: "center",
      gap: 6,
    },
    statusLabel: { flexShrink: 1 },
    aside: {
      minHeight: m.target,
      justifyContent: "center",
      marginTop: -space.sm,
      marginBottom: -space.lg,
    },
  }),
);
