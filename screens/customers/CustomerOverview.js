import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ListCard from "../../components/ListCard.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useSession } from "../../hooks/useSession.js";
import MergeNotice from "../corrections/MergeNotice.js";
import CustomerPointsRow from "../loyalty/CustomerPointsRow.js";
import CustomerPackageCards from "../prepaid/CustomerPackageCards.js";
import DepositRow from "../prepaid/DepositRow.js";
import { usePrepaidSale } from "../prepaid/sale/usePrepaidSale.js";
import CustomerBalanceRow from "../receivables/CustomerBalanceRow.js";
import CustomerProfile from "./CustomerProfile.js";
import CustomerTotals from "./CustomerTotals.js";

/** The sections of the customer page above its orders. */
export default function CustomerOverview({ customer }) {
  const { t } = useTranslation();
  const { hasPrepaid } = useSession().business;
  const sale = usePrepaidSale(customer);

  return (
    <>
      <CustomerProfile customer={customer} />
      <MergeNotice customer={customer} />
      {customer.deleted && !customer.mergedIntoId && (
        <Banner tone="neutral" icon="trash-outline" title={t("errors.customer/not-found")} />
      )}
      {!customer.deleted && (
        <>
          <CustomerTotals customer={customer} />
          <CustomerPackageCards customer={customer} onSell={sale.openPackages} />
          <ListCard>
            {hasPrepaid && <DepositRow customer={customer} onTopUp={sale.openTopUp} />}
            {customer.balanceIdr > 0 && <CustomerBalanceRow customer={customer} />}
            <CustomerPointsRow customer={customer} />
          </ListCard>
        </>
      )}
      <SectionHeader title={t("customers.orderHistory")} />
      {sale.sheet}
    </>
  );
}
