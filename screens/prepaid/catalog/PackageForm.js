import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import TextButton from "../../../components/TextButton.js";
import { savePackage } from "../../../data/prepaid/commands.js";
import { PACKAGE_KINDS, packageTermsSchema } from "../../../domain/prepaid/catalogPackage.js";
import { formatDecimal } from "../../../domain/quantity.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import ArchivePackageButton from "./ArchivePackageButton.js";
import QuantityFields from "./QuantityFields.js";

const BLANK_VALUES = {
  kind: "quantity",
  name: "",
  priceIdr: "",
  bonusIdr: "",
  unit: "kg",
  serviceIds: [],
  validDayCount: "",
};

/** Leaves out a service that the form cannot show, because it was archived or changed its unit. */
function toFormValues(storedPackage, services) {
  const values = { ...BLANK_VALUES, ...storedPackage };
  const serviceIds = values.serviceIds.filter((serviceId) =>
    services.some(({ id, unit }) => id === serviceId && unit === values.unit),
  );
  return { ...values, serviceIds, qty: values.qty ? formatDecimal(values.qty) : "" };
}

export default function PackageForm({ title, storedPackage, services }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newPackageId = useDocumentId();
  const [expectedRevision, setExpectedRevision] = useState(storedPackage?.revision ?? 0);
  const form = useSchemaForm(packageTermsSchema, toFormValues(storedPackage, services));
  const kind = useWatch({ control: form.control, name: "kind" });
  const mutation = useMutation(savePackage, {
    successMessage: t("packages.saved"),
    onSuccess: () => navigation.goBack(),
  });
  const packageId = storedPackage?.id ?? newPackageId;

  function loadStoredPackage() {
    form.reset(toFormValues(storedPackage, services));
    setExpectedRevision(storedPackage.revision);
    mutation.reset();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={t("packages.save")}
      onSubmit={(terms) => mutation.run({ packageId, expectedRevision, terms })}
    >
      {mutation.error?.code === "prepaid/package-changed" && (
        <Banner
          tone="warning"
          title={t("packages.changedElsewhere")}
          action={<TextButton label={t("packages.loadChanges")} onPress={loadStoredPackage} />}
        />
      )}
      <FormField
        form={form}
        name="kind"
        as={SegmentedControl}
        options={PACKAGE_KINDS.map((value) => ({ value, label: t(`packages.kinds.${value}`) }))}
        hint={t(`packages.kindHints.${kind}`)}
      />
      <FormField
        form={form}
        name="name"
        label={t("packages.name")}
        placeholder={t(`packages.namePlaceholders.${kind}`)}
      />
      <FormField form={form} name="priceIdr" as={AmountInput} label={t("packages.price")} />
      {kind === "deposit" ? (
        <FormField
          form={form}
          name="bonusIdr"
          as={AmountInput}
          label={t("prepaid.bonus")}
          hint={t("prepaid.bonusHint")}
        />
      ) : (
        <QuantityFields form={form} services={services} />
      )}
      {storedPackage && <ArchivePackageButton catalogPackage={storedPackage} />}
    </FormScreen>
  );
}
