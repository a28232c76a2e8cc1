import { useTranslation } from "react-i18next";
import AmountHero from "../../components/AmountHero.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { sumBy } from "../../domain/collections.js";
import { NON_CASH_METHODS } from "./NonCashCard.js";

const FIGURE_GETTERS = {
  openingCash: ({ openingIdr }) => openingIdr,
  cashReceived: ({ paymentTotalsIdr }) => paymentTotalsIdr.cash,
  nonCash: ({ paymentTotalsIdr }) => sumBy(NON_CASH_METHODS, (method) => paymentTotalsIdr[method]),
};

/** Sums `cashSessions`, which is undefined until it has loaded. Other props go to AmountHero. */
export default function ExpectedCashHero({ cashSessions, ...heroProps }) {
  const { t } = useTranslation();
  const figures =
    cashSessions &&
    Object.entries(FIGURE_GETTERS).map(([name, getAmount]) => ({
      label: t(`cashSession.${name}`),
      amountIdr: sumBy(cashSessions, getAmount),
    }));

  return (
    <AmountHero
      label={t("cashSession.cashBalance")}
      amountIdr={cashSessions && sumBy(cashSessions, calculateExpectedCash)}
      figures={figures}
      {...heroProps}
    />
  );
}
