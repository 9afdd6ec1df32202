import { Component, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { UnlitCandleIllustration } from "./illustrations/UnlitCandleIllustration";

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          illustration={<UnlitCandleIllustration />}
          title="Something went wrong"
          message="Candlelit hit a problem. Your dates and messages are safe."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.screen, backgroundColor: colors.background },
});
