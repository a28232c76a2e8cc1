import { useTranslation } from "react-i18next";
import { getBalances, listValidPackages } from "../../domain/prepaid/balances.js";
import { isExpired } from "../../domain/prepaid/customerPackage.js";
import { formatQuantity } from "../../domain/quantity.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { getServerTime } from "../../utils/serverTime.js";

export function usePrepaidText() {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();

  function formatRemaining({ name, remainingQty, unit }) {
    return t("prepaid.remaining", { name, quantity: formatQuantity(remainingQty, unit) });
  }

  function formatValidity(customerPackage) {
    if (customerPackage.validThrough === null) return t("prepaid.noExpiry");
    const date = formatPeriod(customerPackage.validThrough, "date");
    return isExpired(customerPackage, getServerTime())
      ? t("prepaid.expiredAfter", { date })
      : t("prepaid.validThrough", { date });
  }

  /** Returns a short text for the deposit and for each valid package of `customer`. */
  function listBalanceTexts(customer) {
    const { depositIdr } = getBalances(customer);
    return [
      ...listValidPackages(customer, getServerTime()).map(({ remainingQty, unit }) =>
        t("prepaid.packageQuantity", { quantity: formatQuantity(remainingQty, unit) }),
      ),
      ...(depositIdr > 0 ? [t("prepaid.deposit", { depositIdr })] : []),
    ];
  }

  return { formatRemaining, formatValidity, listBalanceTexts };
}
