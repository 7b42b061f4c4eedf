import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { logFault } from '../lib/faultLog';

/** A screen that fails to render or load shows a way back, inside its header and tab bar. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    logFault('Showing a screen', error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        title="This screen couldn’t open"
        message="Your marks are safe. Check your connection and try again."
      >
        <Button label="Try again" onPress={() => this.setState({ failed: false })} />
      </EmptyState>
    );
  }
}
