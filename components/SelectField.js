import { useState } from "react";
import { useTranslation } from "react-i18next";
import OptionSheet from "./OptionSheet.js";
import PickerField from "./PickerField.js";

/** A single choice among `options`, `{ value, label, description?, icon? }`, made in a sheet. */
export default function SelectField({ options, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        placeholder={t("common.select")}
        text={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
