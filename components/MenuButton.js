import { useState } from "react";
import ActionSheet from "./ActionSheet.js";
import IconButton from "./IconButton.js";

/** An icon button that opens an ActionSheet of `actions`. */
export default function MenuButton({
  icon = "ellipsis-horizontal",
  label,
  title = label,
  actions,
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
