import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import RadioList from "../../components/RadioList.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { PAPER_WIDTHS_MM } from "../../domain/receipts/settings.js";
import {
  setPaperWidth,
  setPrintMethod,
  usePreferenceStore,
} from "../../hooks/usePreferenceStore.js";

const METHODS = [
  { value: "rawBt", icon: "bluetooth", tone: "primary" },
  { value: "dialog", icon: "print-outline", tone: "aqua" },
];

export default function PrinterPreferences() {
  const { t } = useTranslation();
  const { paperWidthMm, printMethod } = usePreferenceStore();
  const methodOptions = METHODS.map((method) => ({
    ...method,
    label: t(`receipts.settings.methods.${method.value}`),
    description: t(`receipts.settings.methodHints.${method.value}`),
  }));
  const paperOptions = PAPER_WIDTHS_MM.map((value) => ({
    value,
    label: t("receipts.settings.paperOption", { paperWidthMm: value }),
  }));

  return (
    <>
      {/* RawBT has no iOS version. */}
      {Platform.OS !== "ios" && (
        <RadioList options={methodOptions} value={printMethod} onChange={setPrintMethod} />
      )}
      <SegmentedControl
        label={t("receipts.settings.paperWidth")}
        hint={t("receipts.settings.paperHint")}
        options={paperOptions}
        value={paperWidthMm}
        onChange={setPaperWidth}
      />
    </>
  );
}
