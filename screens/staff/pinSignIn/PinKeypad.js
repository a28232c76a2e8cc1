import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Column from "../../../components/Column.js";
import Icon from "../../../components/Icon.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { colors, radii, sizes, spacing } from "../../../theme/index.js";

const DIGIT_ROWS = ["123", "456", "789"];
const MAX_COMPACT_WINDOW_HEIGHT = 700;

function PinKeypad({ disabled, onAddDigit, onDeleteDigit }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigit(digit) {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={disabled}
        onPress={() => onAddDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="headline" maxFontSizeMultiplier={1.2}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap={spacing.sm} style={disabled && styles.disabled}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(renderDigit)}</Row>
      ))}
      <Row>
        <View style={keyStyle} />
        {renderDigit("0")}
        <Touchable
          aria-label={t("pins.deleteDigit")}
          disabled={disabled}
          onPress={() => onDeleteDigit()}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </Row>
    </Column>
  );
}

export default memo(PinKeypad);

const styles = StyleSheet.create({
  key: {
    flex: 1,
    height: 66,
    alignItems: "center",
    justifyContent: "center",
    borderColor: colors.transparent,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compactKey: { height: sizes.button },
  digitKey: { backgroundColor: colors.card, borderColor: colors.border },
  disabled: { opacity: 0.5 },
});
