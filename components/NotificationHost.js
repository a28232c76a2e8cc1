import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDevice } from "../hooks/useDevice.js";
import { shadows, spacing } from "../theme/index.js";
import Card from "./Card.js";
import Column from "./Column.js";
import Icon from "./Icon.js";
import IconTile from "./IconTile.js";
import Row from "./Row.js";
import Text from "./Text.js";

const BANNER_DURATION_MS = 5000;

/** Shows PushService's messages as banners, one at a time. A press dismisses the current one. */
export default function NotificationHost() {
  const { pushService, haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const [[message], setMessages] = useState([]);

  useEffect(() => {
    pushService.register();
    return pushService.onMessage((next) => setMessages((queue) => [...queue, next]));
  }, [pushService]);

  function dismissMessage() {
    setMessages((queue) => queue.slice(1));
  }

  useEffect(() => {
    if (!message) return undefined;
    haptics.notifySuccess();
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timeoutId = setTimeout(dismissMessage, BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, haptics]);

  if (!message) return null;

  return (
    <Card onPress={dismissMessage} style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Row gap={10}>
        <IconTile icon="notifications" />
        <Column fill>
          <Text variant="bodyStrong">{message.title}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {message.body}
          </Text>
        </Column>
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
