import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ListCard from "../../components/ListCard.js";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import TextButton from "../../components/TextButton.js";
import { useLatestCheckout, useUnshippedSales } from "../../hooks/marketplace/useCheckouts.js";
import { useHiddenSellers } from "../../hooks/marketplace/useProducts.js";
import { useSession } from "../../hooks/useSession.js";
import RejectedKeyAttentionRow from "./listings/RejectedKeyAttentionRow.js";

export default function MarketplaceShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flaggedSale = useLatestCheckout("seller", "flagged");
  const unshippedCount = useUnshippedSales().data?.length ?? 0;
  const hiddenSellerCount = useHiddenSellers().data?.length ?? 0;
  const { isGatewayKeyRejected } = useSession().business;
  const shortcuts = [
    {
      label: t("checkouts.buyer.title"),
      icon: "bag-handle-outline",
      tone: "primary",
      onPress: () => navigation.navigate("CheckoutList", { party: "buyer" }),
    },
    {
      label: t("listings.title"),
      icon: "pricetags-outline",
      tone: "violet",
      onPress: () => navigation.navigate("ListingList"),
    },
    {
      label: t("checkouts.seller.title"),
      icon: "receipt-outline",
      tone: "success",
      badgeLabel: unshippedCount > 0 ? t("checkouts.filters.unshipped") : undefined,
      onPress: () => navigation.navigate("CheckoutList", { party: "seller" }),
    },
    {
      label: t("gateway.names.midtrans"),
      icon: "card-outline",
      tone: "aqua",
      onPress: () => navigation.navigate("Gateway"),
    },
  ];

  function renderBanner({ tone, icon, title, actionLabel, onPress }) {
    const action = <TextButton tone={tone} label={actionLabel} onPress={onPress} />;
    return <Banner tone={tone} icon={icon} title={title} action={action} />;
  }

  function openSales(initialFilter) {
    navigation.navigate("CheckoutList", { party: "seller", initialFilter });
  }

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} />
      {isGatewayKeyRejected && (
        <ListCard>
          <RejectedKeyAttentionRow />
        </ListCard>
      )}
      {unshippedCount > 0 &&
        renderBanner({
          tone: "success",
          icon: "cube-outline",
          title: t("fulfillment.unshippedSales"),
          actionLabel: t("fulfillment.openSales"),
          onPress: () => openSales("unshipped"),
        })}
      {flaggedSale.data &&
        renderBanner({
          tone: "warning",
          icon: "flag-outline",
          title: t("marketplace.flaggedSales"),
          actionLabel: t("marketplace.review"),
          onPress: () => openSales("flagged"),
        })}
      {hiddenSellerCount > 0 &&
        renderBanner({
          tone: "neutral",
          icon: "eye-off-outline",
          title: t("hiddenSellers.count", { count: hiddenSellerCount }),
          actionLabel: t("hiddenSellers.manage"),
          onPress: () => navigation.navigate("HiddenSellerList"),
        })}
    </>
  );
}
