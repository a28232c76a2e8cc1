import { Component } from "react";
import { useTranslation } from "react-i18next";
import { clearOfflineCache } from "../utils/offlineCache.js";
import ErrorState from "./ErrorState.js";
import PageBackground from "./PageBackground.js";

function CrashScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <PageBackground>
      <ErrorState title={t("states.crashTitle")} error={error} onRetry={onRetry} />
    </PageBackground>
  );
}

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  // A malformed cached record would raise the same error again.
  remountChildren = async () => {
    await clearOfflineCache();
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    return error ? (
      <CrashScreen error={error} onRetry={this.remountChildren} />
    ) : (
      this.props.children
    );
  }
}
