import { useTranslation } from "react-i18next";
import Text from "../../../components/Text.js";
import AmountFigure from "../shared/AmountFigure.js";

/** The dues plan's amount and due day, on a HeroCard. */
export default function DuesTerms({ duesPlan }) {
  const { t } = useTranslation();

  if (!duesPlan) return <Text tone="inverse">{t("community.plan.missing")}</Text>;
  return (
    <AmountFigure
      isInverse
      label={t("community.plan.terms", { day: duesPlan.dueDay })}
      amountIdr={duesPlan.amountIdr}
    />
  );
}
