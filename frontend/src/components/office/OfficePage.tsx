import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";

interface OfficePageProps {
  title: string;
  subtitle?: string;
  /** To the right of the title. */
  actions?: ReactNode;
  /** Stat tiles. */
  summary?: ReactNode;
  /** Filter chips. */
  toolbar?: ReactNode;
  /** Search and dates, to the right of the chips. */
  tools?: ReactNode;
  /** Lays the children out as a scrolling column, and not as a row that fills the window. */
  scroll?: boolean;
  children: ReactNode;
}

function tilesOf(summary: ReactNode): ReactNode {
  return isValidElement<PropsWithChildren>(summary) && summary.type === Fragment
    ? summary.props.children
    : summary;
}

export function OfficePage({
  title,
  subtitle,
  actions,
  summary,
  toolbar,
  tools,
  scroll,
  children,
}: OfficePageProps): ReactElement {
  const { folded, compact } = useOfficeLayout();
  return (
    <ScrollView
      contentContainerStyle={[styles.page, compact && styles.compactPage]}
    >
      <View style={styles.bar}>
        <View style={styles.titles}>
          <Txt variant="title">{title}</Txt>
          <Txt variant="small" tone="soft" style={styles.subtitle}>
            {subtitle}
          </Txt>
        </View>
        {actions ? <View style={styles.group}>{actions}</View> : null}
      </View>
      {summary ? (
        <View style={styles.summary}>
          {Children.map(tilesOf(summary), (tile) =>
            tile ? (
              <View style={[styles.tile, folded && styles.halfTile]}>
                {tile}
              </View>
            ) : null,
          )}
        </View>
      ) : null}
      {toolbar || tools ? (
        <View style={styles.bar}>
          {compact && toolbar ? (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.strip}
              contentContainerStyle={styles.chips}
            >
              {toolbar}
            </ScrollView>
          ) : (
            <View style={styles.group}>{toolbar}</View>
          )}
          {tools ? (
            <View style={[styles.group, compact && styles.strip]}>{tools}</View>
          ) : null}
        </View>
      ) : null}
      <View
        style={
          scroll ? styles.column : [styles.row, compact && styles.compactRow]
        }
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.lg, padding: space.xl },
  compactPage: { gap: space.md, padding: space.md },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
  },
  titles: { flexShrink: 1 },
  // A subtitle that comes with the data must not push the page down.
  subtitle: { minHeight: 18 },
  group: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
  },
  strip: { flexBasis: "100%" },
  chips: { flexGrow: 1, alignItems: "center", gap: space.sm },
  summary: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: { flexGrow: 1, flexBasis: 0, flexDirection: "row" },
  halfTile: { flexBasis: "40%" },
  row: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 360,
    flexDirection: "row",
    gap: space.lg,
  },
  // A side panel covers the whole page, which must fit the window for the panel's footer to show.
  compactRow: { position: "static", minHeight: 160 },
  column: { flexGrow: 1, gap: space.lg },
});
