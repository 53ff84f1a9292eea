import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Touchable } from "@/components/Touchable";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

interface PanelProps extends ViewProps {
  /** Makes the whole panel one button, so put no other inside it. */
  onPress?: () => void;
  /** A coral outline, for the one that matters now. */
  highlighted?: boolean;
  /** Lines between the children, which bring their own vertical padding, as rows do. */
  divided?: boolean;
}

export function Panel({
  onPress,
  highlighted,
  divided,
  style,
  children,
  ...view
}: PanelProps): ReactElement {
  const styles = useStyles();
  const look = [
    styles.panel,
    divided && styles.divided,
    highlighted && styles.highlighted,
    style,
  ];
  const content = divided
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))
    : children;

  return onPress ? (
    <Touchable {...view} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...view} style={look}>
      {content}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    panel: {
      backgroundColor: p.card,
      borderRadius: radius.card,
      padding: space.lg,
      gap: space.md,
      boxShadow: `0 2px 8px ${p.shadow}`,
    },
    divided: { paddingVertical: space.xs, gap: 0 },
    highlighted: { boxShadow: `0 0 0 2px ${p.brand}` },
    divider: { height: 1, backgroundColor: p.line },
  }),
);
