import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { FactRow } from "@/components/FactRow";
import { Divider } from "@/components/Panel";

interface FactListProps {
  /** Values by their labels. A fact with no value is left out. */
  facts: Record<string, string | false | null | undefined>;
}

export function FactList({ facts }: FactListProps): ReactElement {
  return (
    <View>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <FactRow label={label} value={value} />
          </Fragment>
        ))}
    </View>
  );
}
