import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { isExpired } from "../../../domain/prepaid/customerPackage.js";
import { addQuantities, formatQuantity } from "../../../domain/quantity.js";
import { useCustomerPackages } from "../../../hooks/prepaid/usePrepaid.js";
import { useNow } from "../../../hooks/useNow.js";
import { usePrepaidText } from "../usePrepaidText.js";
import CustomerPackageMenu from "./CustomerPackageMenu.js";

const COLLAPSED_COUNT = 2;

/** Collapsed, it shows the latest packages and any older one with a remainder. */
export default function CustomerPackageList({ customer, canCorrect }) {
  const { t } = useTranslation();
  const { formatValidity } = usePrepaidText();
  const now = useNow();
  const { data = [], error } = useCustomerPackages(customer.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const packages = data.filter(({ voided }) => !voided);
  const visiblePackages = packages.filter(
    ({ remainingQty }, index) => isExpanded || index < COLLAPSED_COUNT || remainingQty > 0,
  );

  function describeRemainder(customerPackage) {
    const { unit, qty, remainingQty, expiredQty } = customerPackage;
    const unusedQty = addQuantities(remainingQty, expiredQty);
    if (unusedQty === 0) return t("prepaid.usedUp");
    const values = { quantity: formatQuantity(unusedQty, unit), total: formatQuantity(qty, unit) };
    return isExpired(customerPackage, now)
      ? t("prepaid.expiredQuantity", values)
      : t("prepaid.remainingOf", values);
  }

  if (packages.length === 0) return <ErrorText error={error} />;
  return (
    <>
      <SectionHeader
        title={t("prepaid.history.packages")}
        action={
          visiblePackages.length < packages.length && {
            label: t("common.seeAll"),
            onPress: () => setIsExpanded(true),
          }
        }
      />
      <ListCard>
        {visiblePackages.map((customerPackage) => (
          <ListRow
            key={customerPackage.id}
            leading={<Illustration name="package" />}
            title={customerPackage.name}
            subtitle={`${describeRemainder(customerPackage)}\n${formatValidity(customerPackage)}`}
            action={
              canCorrect && (
                <CustomerPackageMenu customer={customer} customerPackage={customerPackage} />
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
