import { useRef } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import TextField from "../../components/TextField.js";

const END_OF_TEXT = { start: Infinity, end: Infinity };

/** A multi-line input whose `placeholderOptions`, `{ value, label }`, insert at the cursor. */
export default function TemplateInput({ placeholderOptions, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const selectionRef = useRef(END_OF_TEXT);

  function trackSelection({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
  }

  function insertPlaceholder(placeholder) {
    const { start, end } = selectionRef.current;
    const cursorIndex = start + placeholder.length;
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    onChange(value.slice(0, start) + placeholder + value.slice(end));
  }

  return (
    <>
      <TextField
        multiline
        rows={8}
        value={value}
        onChange={onChange}
        onSelectionChange={trackSelection}
        {...fieldProps}
      />
      <ChipGroup
        layout="scroll"
        label={t("messages.templates.insert")}
        options={placeholderOptions}
        onChange={insertPlaceholder}
      />
    </>
  );
}
