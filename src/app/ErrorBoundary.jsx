import { Component } from 'react';
import RecoveryScreen from '../screens/shared/RecoveryScreen';

/** Replaces a tree that failed to render with a screen that can mount it again. */
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <RecoveryScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
