import { Component, type ReactNode } from 'react';

interface Props {
  fallback: ReactNode;
  children: ReactNode;
}

/** Shows the fallback after an error in drawing, which React logs. Only a class can catch one. */
export class CrashBoundary extends Component<Props> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? this.props.fallback : this.props.children;
  }
}
