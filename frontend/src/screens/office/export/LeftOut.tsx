import type { ExportPreview } from "@milkshed/domain/endpoints/exports";
import { plural } from "@milkshed/domain/format";
import type { Period } from "@milkshed/domain/pay-periods";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Caption } from "@/components/Caption";
import { Notice } from "@/components/Notice";
import { space } from "@/constants/metrics";
import { useOpenPage } from "@/hooks/usePageParams";

const kinds = [
  { key: "unreviewed", icon: "receipt", tab: "new", words: "still to review" },
  { key: "rejected", icon: "arrow-undo", tab: "rejected", words: "rejected" },
  { key: "held", icon: "hand-left", tab: "held", words: "held" },
  {
    key: "earlier",
    icon: "calendar",
    tab: "approved",
    words: "approved for earlier dates",
  },
] as const;

interface LeftOutProps {
  period: Period;
  leftOut: ExportPreview["leftOut"];
}

/** The milk that an export would not pay for yet, each kind leading to its list. */
export function LeftOut({
  period,
  leftOut,
}: LeftOutProps): ReactElement | null {
  const openPage = useOpenPage();
  const present = kinds.filter(({ key }) => leftOut[key] > 0);
  if (present.length === 0) return null;
  return (
    <>
      <Caption>Not in this export</Caption>
      <View style={styles.notices}>
        {present.map(({ key, icon, tab, words }) => (
          <Notice
            key={key}
            tone="warn"
            icon={icon}
            title={`${plural(leftOut[key], "ticket")} ${words}`}
            onPress={() =>
              openPage(
                "Tickets",
                key === "earlier" ? { tab } : { tab, ...period },
              )
            }
            style={styles.notice}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  notice: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
