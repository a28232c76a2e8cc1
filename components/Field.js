import Column from "./Column.js";
import ErrorText from "./ErrorText.js";
import Text from "./Text.js";

/** The label, hint and error around an input. */
export default function Field({ label, hint, error, children, style }) {
  return (
    <Column gap={6} style={style}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
      <ErrorText error={error} fallbackCode="input/invalid" />
    </Column>
  );
}
