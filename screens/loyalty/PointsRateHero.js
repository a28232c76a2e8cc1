import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IllustrationTile from "../../components/IllustrationTile.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { toIdrPerPoint } from "../../domain/loyalty/pointsRate.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import PointsExample from "./PointsExample.js";
import PointsRateSheet from "./PointsRateSheet.js";

export default function PointsRateHero() {
  const { t } = useTranslation();
  const { staff, business } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const { pointsPerIdr } = business;
  const isEnabled = pointsPerIdr > 0;

  return (
    <>
      <HeroCard style={styles.hero}>
        <Row gap={spacing.md}>
          <Column fill>
            <Text variant="headline" tone="inverse">
              {isEnabled
                ? t("loyalty.rate", { amountIdr: toIdrPerPoint(pointsPerIdr) })
                : t("loyalty.disabled")}
            </Text>
            <Text variant="caption" tone="inverse">
              {isEnabled ? t("loyalty.earningHint") : t("loyalty.disabledHint")}
            </Text>
          </Column>
          <IllustrationTile name="gift" />
        </Row>
        {staff.role === "owner" && (
          <Button
            variant="inverse"
            size="small"
            label={t("loyalty.editRate")}
            onPress={() => setIsEditing(true)}
          />
        )}
      </HeroCard>
      {isEnabled && <PointsExample pointsPerIdr={pointsPerIdr} />}
      {isEditing && (
        <PointsRateSheet pointsPerIdr={pointsPerIdr} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
});
