import { StyleSheet } from "react-native";
import { formatRupiah } from "../domain/money.js";
import { useErrorMessage } from "../hooks/useErrorMessage.js";
import { spacing } from "../theme/index.js";
import Column from "./Column.js";
import HeroCard from "./HeroCard.js";
import HeroSkeleton from "./HeroSkeleton.js";
import Row from "./Row.js";
import Text from "./Text.js";

/**
 * A HeroCard for `amountIdr`, which is undefined until it has loaded. `accessory` is an element
 * beside the label; `figures` are secondary amounts, `{ label, amountIdr }`.
 */
export default function AmountHero({ label, amountIdr, error, accessory, caption, figures = [] }) {
  const getErrorMessage = useErrorMessage();
  const captionText = error ? getErrorMessage(error) : caption;

  return (
    <HeroCard>
      <Column>
        <Row>
          <Text variant="label" tone="inverse" style={styles.label}>
            {label}
          </Text>
          {accessory}
        </Row>
        {amountIdr === undefined && !error ? (
          <HeroSkeleton />
        ) : (
          <Text variant="display" tone="inverse" numberOfLines={1} adjustsFontSizeToFit>
            {amountIdr === undefined ? "–" : formatRupiah(amountIdr)}
          </Text>
        )}
        {Boolean(captionText) && (
          <Text variant="caption" tone="inverse">
            {captionText}
          </Text>
        )}
      </Column>
      {figures.length > 0 && (
        <Row wrap gap={spacing.md} align="flex-start" style={styles.figures}>
          {figures.map((figure) => (
            <Column key={figure.label} accessible style={styles.figure}>
              <Text variant="caption" tone="inverse">
                {figure.label}
              </Text>
              <Text variant="bodyStrong" tone="inverse">
                {formatRupiah(figure.amountIdr)}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  figures: { marginTop: spacing.xs },
  figure: { flexGrow: 1 },
});
