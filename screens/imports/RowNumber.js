import { useTranslation } from "react-i18next";
import NumberCircle from "../../components/NumberCircle.js";

export default function RowNumber({ rowNumber, tone }) {
  const { t } = useTranslation();
  return (
    <NumberCircle
      accessible
      aria-label={t("imports.rowNumber", { rowNumber })}
      number={rowNumber}
      tone={tone}
    />
  );
}
