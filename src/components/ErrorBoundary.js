import { Component } from 'react';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';

/** Replaces a subtree that failed to render with a screen that can mount it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureNotice
        title="Something went wrong"
        message="Formline couldn’t show this screen. Your data is safe on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </FailureNotice>
    );
  }
}
