import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import ComplaintStatusBadge from "./ComplaintStatusBadge.js";

export default function ComplaintCard({ complaint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, branchId, orderCode, customerName, text, status, outcome, createdAt } = complaint;
  const branch = useSession().getBranch(branchId);
  const { formatRelativeDay } = useFormatters(branch.timeZone);

  return (
    <Card onPress={() => navigation.navigate("ComplaintDetail", { complaintId: id })}>
      <Row gap={10}>
        <Avatar name={customerName} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {customerName}
          </Text>
          <Text variant="caption" tone="secondary">
            {[orderCode, branch.name, formatRelativeDay(createdAt)].join(" · ")}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Row>
      <Text numberOfLines={2}>{text}</Text>
      <Row wrap gap={6}>
        <ComplaintStatusBadge status={status} />
        {outcome && <StatusBadge label={t(`complaints.outcomes.${outcome}`)} />}
      </Row>
    </Card>
  );
}
