import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { formatLineSummary } from "../../utils/orderDisplay.js";

/** Names the customer and the laundry that a sheet acts on. */
export default function OrderSubjectCard({ order: { customerName, lines } }) {
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={formatLineSummary(lines)}
      />
    </ListCard>
  );
}
