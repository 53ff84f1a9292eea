import { formatNumber } from "@milkshed/domain/format";
import { useLinkProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";
import type { OfficeParams } from "@/navigation/params";

export interface OfficePageEntry {
  page: keyof OfficeParams;
  label: string;
  icon: IconName;
}

interface PageLinkProps extends OfficePageEntry {
  current: boolean;
  count?: number;
  onFollow?: () => void;
}

/** A real link, so that a page can be opened in a new tab. */
export function PageLink({
  page,
  label,
  icon,
  current,
  count,
  onFollow,
}: PageLinkProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const link = useLinkProps<OfficeParams>({ screen: page, params: undefined });
  const tone = current ? "link" : "ink";
  return (
    <Pressable
      {...link}
      aria-current={current ? "page" : undefined}
      onPress={(event) => {
        link.onPress(event);
        onFollow?.();
      }}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[
        styles.link,
        hovered && styles.hovered,
        current && styles.current,
      ]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Txt variant="strong" tone={tone} style={styles.label}>
        {label}
      </Txt>
      {count ? (
        <Txt variant="strong" tone={tone} tabular>
          {formatNumber(count)}
        </Txt>
      ) : null}
    </Pressable>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    link: {
      minHeight: 42,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: space.md,
      borderRadius: radius.chip,
      outlineColor: p.link,
    },
    hovered: { backgroundColor: p.well },
    current: { backgroundColor: p.tint },
    label: { flex: 1 },
  }),
);
