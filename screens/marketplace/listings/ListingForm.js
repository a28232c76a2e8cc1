import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import PhotoField from "../../../components/camera/PhotoField.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import IconButton from "../../../components/IconButton.js";
import { saveProduct } from "../../../data/marketplace/products.js";
import { productSchema } from "../../../domain/marketplace/product.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DeleteListingSheet from "./DeleteListingSheet.js";

const BLANK_PRODUCT = { title: "", description: "", priceIdr: "", stock: "", photoPath: null };

function toFormValues({ title, description, priceIdr, stock, photoPath }) {
  return { title, description, priceIdr, stock, photo: photoPath && { path: photoPath } };
}

export default function ListingForm({ title, product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newProductId = useDocumentId();
  const [expectedStock, setExpectedStock] = useState(product?.stock ?? null);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSchemaForm(productSchema, toFormValues(product ?? BLANK_PRODUCT));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(product, form, toFormValues);
  const mutation = useMutation(saveProduct, {
    successMessage: t("listings.saved"),
    onSuccess: () => navigation.goBack(),
    onError(error, input) {
      showStoredRecord(error);
      adoptChangedStock(error, input);
    },
  });

  // The error tells the seller the new stock. A stock that they typed stays in the field.
  function adoptChangedStock({ code, details }, input) {
    if (code === "save/record-changed") setExpectedStock(details.record.stock);
    if (code !== "product/stock-changed") return;
    if (input.stock === input.expectedStock) form.setValue("stock", details.stock);
    setExpectedStock(details.stock);
  }

  function discardForm() {
    setIsDeleting(false);
    form.reset();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={t("listings.save")}
      onSubmit={(terms) =>
        mutation.run({
          productId: product?.id ?? newProductId,
          expectedRecord,
          expectedStock,
          ...terms,
        })
      }
      headerActions={
        product && (
          <IconButton
            icon="trash-outline"
            label={t("listings.delete")}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <FormField form={form} name="photo" as={PhotoField} label={t("listings.photo")} />
      <FormField
        form={form}
        name="title"
        label={t("listings.productTitle")}
        placeholder={t("listings.productTitlePlaceholder")}
        autoCapitalize="sentences"
      />
      <FormField form={form} name="priceIdr" as={AmountInput} label={t("listings.price")} />
      <FormField
        form={form}
        name="stock"
        icon="cube-outline"
        label={t("listings.stock")}
        hint={t("listings.stockHint")}
        keyboardType="number-pad"
      />
      <FormField
        form={form}
        name="description"
        label={t("listings.description")}
        placeholder={t("listings.descriptionPlaceholder")}
        multiline
      />
      {isDeleting && (
        <DeleteListingSheet
          product={product}
          onDeleted={discardForm}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
