import { Component, type ReactNode } from 'react';

interface Props {
  /** `reset` draws the children anew. */
  fallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

/** React logs what this catches. */
export class ErrorBoundary extends Component<Props> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    return this.state.failed
      ? this.props.fallback(() => this.setState({ failed: false }))
      : this.props.children;
  }
}
