import { NavigationContext } from "@react-navigation/native";
import {
  Component,
  useContext,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { useRuntime } from "@/hooks/useRuntime";
import { themedStyles } from "@/hooks/useTheme";

interface BoundaryProps {
  onCrash(error: unknown): void;
  fallback(retry: () => void): ReactNode;
  children: ReactNode;
}

class Boundary extends Component<BoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed
      ? this.props.fallback(() => this.setState({ crashed: false }))
      : this.props.children;
  }
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  return (
    <View role="alert" style={styles.page}>
      <View>
        <EmptyState
          icon="construct-outline"
          title="This screen hit a problem"
          body="Everything you saved is safe, and will still be sent."
          action={{
            label: "Try again",
            icon: "refresh-outline",
            variant: "primary",
            onPress: onRetry,
          }}
        />
      </View>
      {navigation?.canGoBack() ? (
        <ActionButton
          label="Go back"
          variant="link"
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
      ) : null}
    </View>
  );
}

/** Keeps a crash to the screen that it happened on, and reports it. The queue lives outside React and runs on. */
export function CrashGuard({
  place = "app",
  children,
}: {
  place?: string;
  children: ReactNode;
}): ReactElement {
  const { report } = useRuntime();
  return (
    <Boundary
      onCrash={(error) => report(`screen.${place}`, error)}
      fallback={(retry) => <Crashed onRetry={retry} />}
    >
      {children}
    </Boundary>
  );
}

/** A navigator's `screenLayout`. */
export function guardScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  return <CrashGuard place={route.name}>{children}</CrashGuard>;
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    page: { flex: 1, justifyContent: "center", backgroundColor: p.page },
    back: { alignSelf: "center" },
  }),
);
