import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import EmptyState from "../../../components/EmptyState.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import TextButton from "../../../components/TextButton.js";
import { useCart, useCartSummary } from "../../../hooks/marketplace/useCart.js";
import CartSellerCard from "./CartSellerCard.js";
import CheckoutBar from "./CheckoutBar.js";

export default function CartScreen({ navigation }) {
  const { t } = useTranslation();
  const { lines, removeLines } = useCart();
  const summary = useCartSummary(lines);
  const hasOneSeller = summary.data?.sellerGroups.length === 1;

  if (lines.length === 0) {
    const browseAction = {
      label: t("marketplace.browse"),
      icon: "storefront-outline",
      onPress: () => navigation.popTo("Marketplace"),
    };
    return (
      <ScreenContainer title={t("cart.title")}>
        <EmptyState
          illustration="cart"
          title={t("cart.emptyTitle")}
          hint={t("cart.emptyHint")}
          action={browseAction}
        />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      title={t("cart.title")}
      footer={hasOneSeller && <CheckoutBar sellerGroup={summary.data.sellerGroups[0]} />}
    >
      <QueryView result={summary} skeletonHeights={[240, 240]}>
        {({ sellerGroups, unlistedLines }) => (
          <>
            {unlistedLines.length > 0 && (
              <Banner
                tone="warning"
                icon="alert-circle-outline"
                title={t("cart.unlisted")}
                message={unlistedLines.map(({ title }) => title).join(", ")}
                action={
                  <TextButton
                    tone="warning"
                    label={t("cart.removeLines")}
                    onPress={() => removeLines(unlistedLines)}
                  />
                }
              />
            )}
            {sellerGroups.length > 1 && <Banner message={t("cart.separatePayments")} />}
            {sellerGroups.map((sellerGroup) => (
              <CartSellerCard
                key={sellerGroup.sellerBusinessId}
                sellerGroup={sellerGroup}
                hasCheckoutBar={!hasOneSeller}
              />
            ))}
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
