import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../components/Banner.js";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import TextButton from "../../components/TextButton.js";
import { useLatestCheckout } from "../../hooks/marketplace/useCheckouts.js";

export default function MarketplaceShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flaggedSale = useLatestCheckout("seller", "flagged");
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
      onPress: () => navigation.navigate("CheckoutList", { party: "seller" }),
    },
    {
      label: t("gateway.names.midtrans"),
      icon: "card-outline",
      tone: "aqua",
      onPress: () => navigation.navigate("Gateway"),
    },
  ];

  function openFlaggedSales() {
    navigation.navigate("CheckoutList", { party: "seller", initialFilter: "flagged" });
  }

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} />
      {flaggedSale.data && (
        <Banner
          tone="warning"
          icon="flag-outline"
          title={t("marketplace.flaggedSales")}
          action={
            <TextButton tone="warning" label={t("marketplace.review")} onPress={openFlaggedSales} />
          }
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 3 },
});
