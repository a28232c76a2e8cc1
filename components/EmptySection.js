import IconTile from "./IconTile.js";
import Illustration from "./Illustration.js";
import ListCard from "./ListCard.js";
import ListRow from "./ListRow.js";

/** A compact EmptyState, for a list that starts low on the screen. */
export default function EmptySection({ illustration, icon, title, hint }) {
  return (
    <ListCard>
      <ListRow
        leading={
          illustration ? (
            <Illustration name={illustration} />
          ) : (
            <IconTile icon={icon} tone="neutral" />
          )
        }
        title={title}
        subtitle={hint}
      />
    </ListCard>
  );
}
