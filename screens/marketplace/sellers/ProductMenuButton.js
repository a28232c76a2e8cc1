import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../../components/ActionSheet.js";
import IconButton from "../../../components/IconButton.js";
import HideSellerSheet from "./HideSellerSheet.js";
import ReportListingSheet from "./ReportListingSheet.js";

export default function ProductMenuButton({ product }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const actions = [
    {
      label: t("listingReports.title"),
      icon: "flag-outline",
      tone: "danger",
      onPress: () => setSheetName("report"),
    },
    {
      label: t("hiddenSellers.hide"),
      icon: "eye-off-outline",
      tone: "neutral",
      onPress: () => setSheetName("hide"),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("marketplace.productMenu")}
        onPress={() => setSheetName("menu")}
      />
      {sheetName === "menu" && (
        <ActionSheet title={product.title} actions={actions} onClose={closeSheet} />
      )}
      {sheetName === "report" && <ReportListingSheet productId={product.id} onClose={closeSheet} />}
      {sheetName === "hide" && <HideSellerSheet product={product} onClose={closeSheet} />}
    </>
  );
}
