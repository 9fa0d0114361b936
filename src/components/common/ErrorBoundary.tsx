import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../../services/crashReporter';
import { RestartView } from './RestartView';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Restarting remounts only the screens. The recorder and the upload queue live outside React. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RestartView onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
