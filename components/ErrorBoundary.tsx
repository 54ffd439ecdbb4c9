import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../providers/ThemeProvider';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { layout } from './ui/layout';

function ErrorScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="circle-alert"
        title="Something went wrong"
        body="Your saved calculations are safe, and so is what you typed in the Calculator."
      >
        <Button label="Back to the Calculator" onPress={onReset} />
      </EmptyState>
    </View>
  );
}

/** Remounts its children on request. The document and history providers are its ancestors, so their state is kept. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
