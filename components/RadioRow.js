import Icon from "./Icon.js";
import IconTile from "./IconTile.js";
import ListRow from "./ListRow.js";

export default function RadioRow({
  option: { label, description, icon, tone },
  isSelected,
  onPress,
}) {
  return (
    <ListRow
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      leading={icon && <IconTile icon={icon} tone={tone} />}
      title={label}
      subtitle={description}
      trailing={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          tone={isSelected ? "primary" : "secondary"}
          size={24}
        />
      }
      onPress={onPress}
    />
  );
}
