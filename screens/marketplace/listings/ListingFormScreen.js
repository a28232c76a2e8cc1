import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useProduct } from "../../../hooks/marketplace/useProducts.js";
import ListingForm from "./ListingForm.js";

export default function ListingFormScreen({ route }) {
  const { t } = useTranslation();
  const productId = route.params?.productId ?? null;
  const result = useProduct(productId);

  if (!productId) return <ListingForm title={t("listings.add")} />;
  return (
    <RecordScreen title={t("listings.edit")} result={result}>
      {(product) => <ListingForm title={t("listings.edit")} product={product} />}
    </RecordScreen>
  );
}
