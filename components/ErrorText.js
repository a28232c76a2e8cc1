import { StyleSheet } from "react-native";
import { useErrorMessage } from "../hooks/useErrorMessage.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** Shows the translation of `error`, any object with a `code`. Renders nothing without one. */
export default function ErrorText({ error, fallbackCode }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Row accessible role="alert" aria-live="polite" gap={6}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="caption" tone="danger" style={styles.message}>
        {getErrorMessage(error, fallbackCode)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
