import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `retry` mounts `children` again. */
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Catches a render error, which React logs. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
