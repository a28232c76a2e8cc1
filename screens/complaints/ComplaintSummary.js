import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Banner from "../../components/Banner.js";
import Card from "../../components/Card.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { listRounds } from "../../domain/complaints/complaint.js";
import { useSession } from "../../hooks/useSession.js";
import { OUTCOME_TILES } from "./complaintDisplay.js";
import ComplaintStatusBadge from "./ComplaintStatusBadge.js";

export default function ComplaintSummary({ complaint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId, orderCode, customerName, text, status, outcome, outcomeNote } = complaint;
  const rewashOrders = listRounds(complaint).flatMap(({ rewashOrder }) => rewashOrder ?? []);
  const branch = useSession().getBranch(complaint.branchId);

  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <Text variant="caption" tone="secondary">
            {t("complaints.text")}
          </Text>
          <ComplaintStatusBadge status={status} />
        </Row>
        <Text variant="section">{text}</Text>
        {complaint.reopenReason && (
          <Banner
            tone="warning"
            icon="arrow-undo-outline"
            title={t("complaints.steps.reopened")}
            message={complaint.reopenReason}
          />
        )}
        {outcome && (
          <Banner
            tone="success"
            icon={OUTCOME_TILES[outcome].icon}
            title={t(`complaints.outcomes.${outcome}`)}
            message={outcomeNote}
          />
        )}
      </Card>
      <ListCard>
        <ListRow
          leading={<Avatar name={customerName} />}
          title={customerName}
          subtitle={`${orderCode} · ${branch.name}`}
          onPress={() => navigation.push("OrderDetail", { orderId })}
        />
        {rewashOrders.map((order) => (
          <ListRow
            key={order.orderId}
            leading={<IconTile {...OUTCOME_TILES.rewashed} />}
            title={t("complaints.rewash.badge")}
            subtitle={order.code}
            onPress={() => navigation.push("OrderDetail", { orderId: order.orderId })}
          />
        ))}
      </ListCard>
    </>
  );
}
