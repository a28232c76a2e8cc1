import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";

/** A compact empty state, for a list that sits below a tall summary. */
export default function EmptyRow({ icon, title, hint }) {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} />} title={title} subtitle={hint} />
    </ListCard>
  );
}
