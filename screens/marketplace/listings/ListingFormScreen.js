import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useNeedsEmailVerification } from "../../../hooks/account/useAuthUser.js";
import { useProduct } from "../../../hooks/marketplace/useProducts.js";
import EmailVerificationPrompt from "../../account/verification/EmailVerificationPrompt.js";
import ListingForm from "./ListingForm.js";

export default function ListingFormScreen({ route }) {
  const { t } = useTranslation();
  const productId = route.params?.productId ?? null;
  const result = useProduct(productId);
  const needsVerification = useNeedsEmailVerification();

  if (!productId && needsVerification) return <EmailVerificationPrompt />;
  if (!productId) return <ListingForm title={t("listings.add")} />;
  return (
    <RecordScreen title={t("listings.edit")} result={result}>
      {(product) => <ListingForm title={t("listings.edit")} product={product} />}
    </RecordScreen>
  );
}
