import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Illustration from "../../../components/Illustration.js";
import SelectableTile from "../../../components/SelectableTile.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import TileGrid from "../../../components/TileGrid.js";
import { SERVICE_ILLUSTRATIONS } from "../../../domain/services/service.js";
import { radii, spacing } from "../../../theme/index.js";

function IllustrationSheet({ value, onChange, onClose }) {
  const { t } = useTranslation();

  function selectIllustration(name) {
    onClose();
    onChange(name);
  }

  return (
    <Sheet title={t("services.pickIllustration")} onClose={onClose}>
      <TileGrid columnCount={3}>
        {SERVICE_ILLUSTRATIONS.map((name) => (
          <SelectableTile
            key={name}
            label={t(`services.illustrations.${name}`)}
            isSelected={name === value}
            onPress={() => selectIllustration(name)}
            style={styles.tile}
          >
            <Illustration name={name} size={60} />
            <Text variant="caption" tone="secondary" align="center">
              {t(`services.illustrations.${name}`)}
            </Text>
          </SelectableTile>
        ))}
      </TileGrid>
    </Sheet>
  );
}

export default function IllustrationField({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Card
        aria-label={t("services.pickIllustration")}
        aria-valuetext={t(`services.illustrations.${value}`)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Illustration name={value} size={44} />
        <Text variant="micro" tone="primary">
          {t("common.edit")}
        </Text>
      </Card>
      {isOpen && (
        <IllustrationSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xs },
  button: { alignItems: "center", gap: 0, minWidth: 74, padding: 6, borderRadius: radii.input },
});
