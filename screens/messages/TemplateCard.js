import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Icon from "../../components/Icon.js";
import IconTile from "../../components/IconTile.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { normalizeText } from "../../domain/text.js";
import { spacing } from "../../theme/index.js";
import { useExampleMessage } from "./useExampleMessage.js";

const KIND_TILES = {
  received: { icon: "receipt-outline", tone: "primary" },
  ready: { icon: "bag-check-outline", tone: "success" },
  reminder: { icon: "wallet-outline", tone: "warning" },
  uncollected: { icon: "hourglass-outline", tone: "violet" },
};

const REVIEW_BADGES = {
  approved: { icon: "checkmark-circle", tone: "success" },
  pending: { icon: "time", tone: "warning" },
  rejected: { icon: "close-circle", tone: "danger" },
  unsubmitted: { icon: "create", tone: "neutral" },
};

export default function TemplateCard({ kind, template, reviewStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exampleMessage = useExampleMessage(template);

  return (
    <Card onPress={() => navigation.navigate("MessageTemplate", { kind })}>
      <Row gap={10}>
        <IconTile {...KIND_TILES[kind]} />
        <Column fill align="flex-start" gap={spacing.xs}>
          <Text variant="bodyStrong">{t(`messages.kinds.${kind}`)}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {normalizeText(exampleMessage)}
          </Text>
          {reviewStatus && (
            <StatusBadge
              label={t(`messages.reviews.${reviewStatus}`)}
              {...REVIEW_BADGES[reviewStatus]}
            />
          )}
        </Column>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Row>
    </Card>
  );
}
