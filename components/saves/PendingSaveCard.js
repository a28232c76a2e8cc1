import { useTranslation } from "react-i18next";
import { formatRupiah } from "../../domain/money.js";
import { spacing } from "../../theme/index.js";
import Card from "../Card.js";
import Column from "../Column.js";
import Icon from "../Icon.js";
import IconTile from "../IconTile.js";
import Row from "../Row.js";
import StatusBadge from "../StatusBadge.js";
import Text from "../Text.js";
import { STATUS_STYLES } from "./pendingSaveDisplay.js";

export default function PendingSaveCard({ save: { operation, summary, status, result }, onPress }) {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_STYLES[status];
  const code = result?.code ?? summary.code;
  const title = t(`pendingSaves.operations.${operation}`);

  return (
    <Card onPress={onPress}>
      <Row gap={spacing.md}>
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Text variant="bodyStrong">{code ? `${title} ${code}` : title}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={3}>
            {summary.subject}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} tone="secondary" />}
      </Row>
      <Row wrap justify="space-between">
        <StatusBadge tone={tone} label={t(`pendingSaves.statuses.${status}`)} />
        {summary.amountIdr !== null && (
          <Text variant="section">{formatRupiah(summary.amountIdr)}</Text>
        )}
      </Row>
    </Card>
  );
}
