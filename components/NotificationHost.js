import { useEffect, useState, useSyncExternalStore } from "react";
import { AccessibilityInfo, AppState, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDevice } from "../hooks/useDevice.js";
import { shadows, spacing } from "../theme/index.js";
import Card from "./Card.js";
import Column from "./Column.js";
import Icon from "./Icon.js";
import IconTile from "./IconTile.js";
import Row from "./Row.js";
import StatusBadge from "./StatusBadge.js";
import Text from "./Text.js";

const BANNER_DURATION_MS = 5000;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

function isAppInBackground() {
  return AppState.currentState === "background";
}

/** Shows PushService's latest message as a banner, with the count of those that it replaced. */
export default function NotificationHost() {
  const { pushService, haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const [messages, setMessages] = useState([]);
  // A driver's listeners run behind the maps app, so the banner waits for the foreground.
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const message = isInBackground ? null : messages.at(-1);

  useEffect(() => {
    pushService.register();
    return pushService.onMessage((next) => setMessages((previous) => [...previous, next]));
  }, [pushService]);

  useEffect(() => {
    if (!message) return undefined;
    haptics.notifySuccess();
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timeoutId = setTimeout(() => setMessages([]), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, haptics]);

  if (!message) return null;

  return (
    <Card onPress={() => setMessages([])} style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Row gap={10}>
        <IconTile icon="notifications" />
        <Column fill>
          <Text variant="bodyStrong">{message.title}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {message.body}
          </Text>
        </Column>
        {messages.length > 1 && <StatusBadge tone="primary" label={`+${messages.length - 1}`} />}
        <Icon name="close" tone="secondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    ...shadows.floating,
  },
});
