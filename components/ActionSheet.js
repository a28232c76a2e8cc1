import Column from "./Column.js";
import IconTile from "./IconTile.js";
import ListRow from "./ListRow.js";
import Sheet from "./Sheet.js";

/** A menu of `actions`, `{ label, icon, tone?, description?, onPress }`. Falsy entries are skipped. */
export default function ActionSheet({ title, actions, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {actions.filter(Boolean).map((action, index) => (
          <ListRow
            key={`${index}-${action.label}`}
            aria-label={action.label}
            leading={<IconTile icon={action.icon} tone={action.tone} />}
            title={action.label}
            titleTone={action.tone === "danger" ? "danger" : "default"}
            subtitle={action.description}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
