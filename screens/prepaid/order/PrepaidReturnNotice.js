import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { listPackageUses } from "../../../domain/prepaid/packageUse.js";
import { formatQuantity } from "../../../domain/quantity.js";

/** Says that `depositIdr`, and what packages cover of `lines`, return to the customer. */
export default function PrepaidReturnNotice({ customerName, depositIdr, lines = [] }) {
  const { t } = useTranslation();
  const texts = [
    ...listPackageUses(lines).map(({ name, qty, unit }) =>
      t("prepaid.order.packageReturn", { name, quantity: formatQuantity(qty, unit) }),
    ),
    depositIdr > 0 &&
      t("prepaid.order.depositReturn", { amountIdr: depositIdr, name: customerName }),
  ].filter(Boolean);
  if (texts.length === 0) return null;

  return <Banner icon="arrow-undo-outline" title={texts.join("\n")} />;
}
