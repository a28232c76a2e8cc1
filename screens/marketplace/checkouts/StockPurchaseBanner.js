import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../../components/Banner.js";
import TextButton from "../../../components/TextButton.js";
import { useStockedPurchase } from "../../../hooks/marketplace/useCheckouts.js";
import ReceiveGoodsSheet from "../../equipment/ReceiveGoodsSheet.js";

/** Offers to add a received `purchase` to the stock and the expenses, or links to its stock item. */
export default function StockPurchaseBanner({ purchase, sellerName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: purchaseId, title, qty, amountIdr } = purchase;
  const { data: stockedPurchase, isLoading } = useStockedPurchase(purchaseId);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      {stockedPurchase ? (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t("fulfillment.stocked")}
          style={styles.banner}
          action={
            <TextButton
              tone="success"
              label={t("fulfillment.viewStock")}
              onPress={() =>
                navigation.navigate("StockItemDetail", { itemId: stockedPurchase.itemId })
              }
            />
          }
        />
      ) : (
        <Banner
          icon="cube-outline"
          message={t("fulfillment.stockOffer")}
          style={styles.banner}
          action={
            <TextButton
              label={t("fulfillment.stock")}
              accessibilityLabel={t("fulfillment.stockProduct", { title })}
              disabled={isLoading}
              onPress={() => setIsOpen(true)}
            />
          }
        />
      )}
      {isOpen && (
        <ReceiveGoodsSheet
          goods={{ purchaseId, name: title, qty, costIdr: amountIdr, note: sellerName }}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 10 },
});
