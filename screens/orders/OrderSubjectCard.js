import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { formatOrderSummary } from "../../utils/orderDisplay.js";

/** Names the customer and the laundry that a sheet acts on. */
export default function OrderSubjectCard({ order }) {
  const { t } = useTranslation();
  const { customerName } = order;

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={formatOrderSummary(t, order)}
      />
    </ListCard>
  );
}
