import {
  Component,
  type ErrorInfo,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { Diagnostics } from '../diagnostics';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorCatcherProps {
  children: ReactNode;
  logError: Diagnostics['logError'];
}

interface ErrorCatcherState {
  hasError: boolean;
}

/** React catches a render error only in a class, which cannot use hooks. */
class ErrorCatcher extends Component<ErrorCatcherProps, ErrorCatcherState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorCatcherState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    this.props.logError('A screen failed to render', error, {
      componentStack: componentStack ?? null,
    });
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
    );
  }
}

/** Logs a render error and shows the recovery screen. A retry remounts `children`. */
export function ErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { logError } = useAppModules().diagnostics;
  return <ErrorCatcher logError={logError}>{children}</ErrorCatcher>;
}
