import { useRef } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import TextField from "../../components/TextField.js";
import { PLACEHOLDER_NAMES } from "../../domain/message.js";

const END_OF_TEXT = { start: Infinity, end: Infinity };

/** A multi-line input with chips that insert a placeholder at the cursor. */
export default function TemplateInput({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const selectionRef = useRef(END_OF_TEXT);
  const placeholderOptions = PLACEHOLDER_NAMES.map((name) => ({
    value: `{${name}}`,
    label: t(`messages.placeholders.${name}`),
  }));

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
