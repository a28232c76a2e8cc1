import Icon from "./Icon.js";

export default function CheckboxIcon({ isChecked }) {
  return (
    <Icon
      name={isChecked ? "checkbox" : "square-outline"}
      tone={isChecked ? "primary" : "secondary"}
      size={24}
    />
  );
}
