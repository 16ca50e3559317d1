import { Component } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLocale } from "../../i18n/LocaleProvider";
import { View } from "../basics/elements";
import Notice from "../dataState/Notice";

function Apology({ onRetry }) {
  const { t } = useLocale();
  useAnnouncement(t("common.crashed"));
  return (
    <View className="flex-1 justify-center bg-page p-margin">
      <Notice
        role="alert"
        message={t("common.crashed")}
        action={t("common.retry")}
        onPress={onRetry}
      />
    </View>
  );
}

/** An error boundary. `beforeRetry` removes what may have caused the error. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  retry = async () => {
    await this.props.beforeRetry?.();
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? <Apology onRetry={this.retry} /> : this.props.children;
  }
}
