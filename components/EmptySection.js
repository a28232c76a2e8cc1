import IconTile from "./IconTile.js";
import ListCard from "./ListCard.js";
import ListRow from "./ListRow.js";

/** A compact EmptyState, for a list that starts low on the screen. */
export default function EmptySection({ icon, title, hint }) {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} tone="neutral" />} title={title} subtitle={hint} />
    </ListCard>
  );
}
