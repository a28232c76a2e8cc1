import { useTranslation } from "react-i18next";
import { MAX_COMPACT_FONT_SCALE } from "./Text.js";
import TextField from "./TextField.js";

export default function SearchField({ placeholder, value, onChange, ...props }) {
  const { t } = useTranslation();
  const clearAction = {
    icon: "close-circle",
    label: t("common.clearSearch"),
    onPress: () => onChange(""),
  };

  return (
    <TextField
      icon="search-outline"
      aria-label={placeholder}
      placeholder={placeholder}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      autoCorrect={false}
      returnKeyType="search"
      action={value ? clearAction : null}
      value={value}
      onChange={onChange}
      {...props}
    />
  );
}
