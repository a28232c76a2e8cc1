import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import ListCard from "../../../components/ListCard.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { useCheckoutPurchases } from "../../../hooks/marketplace/useCheckouts.js";
import { useSession } from "../../../hooks/useSession.js";
import PurchaseRow from "../PurchaseRow.js";
import CheckoutHero from "./CheckoutHero.js";
import CheckoutStatusBanner from "./CheckoutStatusBanner.js";
import ContactPartyButton from "./ContactPartyButton.js";
import FlagButton from "./FlagButton.js";
import FulfillmentCard from "./FulfillmentCard.js";
import PendingPaymentActions from "./PendingPaymentActions.js";
import ReceivedButton from "./ReceivedButton.js";
import ShipmentButton from "./ShipmentButton.js";
import ShippingSection from "./ShippingSection.js";
import StockPurchaseBanner from "./StockPurchaseBanner.js";

export default function CheckoutDetail({ checkout }) {
  const { t } = useTranslation();
  const party = useSession().business.id === checkout.buyerBusinessId ? "buyer" : "seller";
  const purchases = useCheckoutPurchases(party, checkout.id);
  // After receipt it follows the purchases, which then hold the next action.
  const progress = checkout.status === "paid" && <FulfillmentCard checkout={checkout} />;

  function renderFooter() {
    const awaitsReceipt = checkout.status === "paid" && !checkout.receivedAt;
    if (party === "seller") return awaitsReceipt && <ShipmentButton checkout={checkout} />;
    if (checkout.status === "pending") return <PendingPaymentActions checkout={checkout} />;
    return awaitsReceipt && <ReceivedButton checkout={checkout} />;
  }

  function renderPurchase(purchase) {
    const badge = purchase.flag && (
      <StatusBadge tone="warning" label={t(`checkouts.flags.${purchase.flag}.label`)} />
    );
    return (
      <Column key={purchase.id}>
        <PurchaseRow purchase={purchase} badge={badge} />
        {party === "buyer" && checkout.receivedAt && (
          <StockPurchaseBanner purchase={purchase} sellerName={checkout.sellerName} />
        )}
      </Column>
    );
  }

  return (
    <ScreenContainer
      title={t("checkouts.detailTitle")}
      headerActions={<ContactPartyButton checkout={checkout} party={party} />}
      footer={renderFooter()}
    >
      <CheckoutHero checkout={checkout} party={party} />
      <CheckoutStatusBanner checkout={checkout} party={party} />
      {party === "seller" && checkout.flag && <FlagButton checkout={checkout} />}
      {!checkout.receivedAt && progress}
      <QueryView result={purchases} skeletonHeights={[84]}>
        {(records) => <ListCard>{records.map(renderPurchase)}</ListCard>}
      </QueryView>
      {checkout.receivedAt && progress}
      {party === "buyer" && checkout.receivedAt && <ReceivedButton checkout={checkout} />}
      <ShippingSection shipping={checkout.shipping} />
    </ScreenContainer>
  );
}
