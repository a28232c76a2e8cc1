import { Component } from "react";
import { useErrorReporter } from "../../hooks/useErrorReporter.js";

class RenderErrorCatcher extends Component {
  state = { hasError: false, resetKey: this.props.resetKey };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  static getDerivedStateFromProps({ resetKey }, state) {
    return resetKey === state.resetKey ? null : { hasError: false, resetKey };
  }

  componentDidCatch(error, { componentStack }) {
    this.props.onError(error, componentStack);
  }

  remountChildren = () => this.setState({ hasError: false });

  render() {
    const { renderFallback, children } = this.props;
    return this.state.hasError ? renderFallback(this.remountChildren) : children;
  }
}

/**
 * Reports an error that `children` throw while rendering, and shows `renderFallback(retry)` in
 * their place until `retry` is called or `resetKey` changes.
 */
export default function ErrorBoundary({ source, sourceName, ...props }) {
  const reportError = useErrorReporter();
  return (
    <RenderErrorCatcher
      onError={(error, componentStack) =>
        reportError(error, { source, sourceName, componentStack })
      }
      {...props}
    />
  );
}
