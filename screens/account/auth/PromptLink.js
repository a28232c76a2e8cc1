import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import { spacing } from "../../../theme/index.js";

export default function PromptLink({ prompt, label, onPress }) {
  return (
    <Row wrap justify="center" gap={spacing.xs}>
      <Text tone="secondary">{prompt}</Text>
      <TextButton label={label} onPress={onPress} />
    </Row>
  );
}
