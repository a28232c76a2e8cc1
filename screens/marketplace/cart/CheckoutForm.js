import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { createCheckout } from "../../../data/marketplace/checkouts.js";
import { shippingSchema } from "../../../domain/marketplace/checkout.js";
import { formatRupiah } from "../../../domain/money.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { useCart } from "../../../hooks/marketplace/useCart.js";
import { useOpenPaymentPage } from "../../../hooks/marketplace/useCheckouts.js";
import { useRecoverableMutation } from "../../../hooks/saves/useRecoverableMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import PurchaseRow from "../PurchaseRow.js";

function toFormValues(lastShipping, { staff, activeBranch }) {
  return lastShipping
    ? { ...lastShipping, phone: formatPhoneNumber(lastShipping.phone) }
    : { recipientName: staff.name, phone: "", address: activeBranch.address };
}

export default function CheckoutForm({
  sellerGroup: { sellerName, lines, totalIdr },
  lastShipping,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeLines } = useCart();
  const openPaymentPage = useOpenPaymentPage();
  const showErrorToast = useErrorToast();
  const form = useSchemaForm(shippingSchema, toFormValues(lastShipping, useSession()));
  const mutation = useRecoverableMutation(createCheckout, {
    describeInput: () => ({ subject: sellerName, amountIdr: totalIdr }),
    onSuccess: startPayment,
  });

  function submitCheckout(shipping) {
    const quantities = lines.map(({ productId, qty }) => ({ productId, qty }));
    mutation.run({ lines: quantities, expectedTotalIdr: totalIdr, shipping });
  }

  function startPayment(result, { saveId: checkoutId }) {
    removeLines(lines);
    // A buyer who left during the request finds the checkout in their purchase history.
    if (!navigation.isFocused()) return;
    navigation.replace("CheckoutDetail", { checkoutId });
    // A recovered checkout has no result. Its detail screen opens the payment page.
    if (!result) return;
    if (result.paymentUrl) openPaymentPage(checkoutId, result.paymentUrl);
    else showErrorToast(result.pageError);
  }

  return (
    <FormScreen
      title={t("checkouts.formTitle")}
      form={form}
      mutation={mutation}
      submitIcon="lock-closed-outline"
      submitLabel={t("checkouts.pay", { totalIdr })}
      onSubmit={submitCheckout}
    >
      <FormField
        form={form}
        name="recipientName"
        icon="person-outline"
        label={t("checkouts.recipientName")}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="phone"
        icon="call-outline"
        label={t("checkouts.recipientPhone")}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormField
        form={form}
        name="address"
        label={t("checkouts.address")}
        hint={t("checkouts.addressHint")}
        multiline
      />
      <SectionHeader title={sellerName} />
      <ListCard>
        {lines.map(({ product, qty }) => (
          <PurchaseRow
            key={product.id}
            purchase={{ ...product, qty, unitPriceIdr: product.priceIdr }}
          />
        ))}
        <ListRow
          title={t("common.total")}
          subtitle={t("marketplace.includesShipping")}
          value={formatRupiah(totalIdr)}
          valueTone="primary"
        />
      </ListCard>
    </FormScreen>
  );
}
