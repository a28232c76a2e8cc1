import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import PhotoField from "../../../components/camera/PhotoField.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import { submitPaymentProof } from "../../../data/community/commands.js";
import { paymentProofSchema } from "../../../domain/community/schemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useRecoverableCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import AllocationFields, { getAllocationDefaults } from "../payments/AllocationFields.js";
import BankAccountCard from "../setup/BankAccountCard.js";

export default function ProofForm({ openBills, billId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community } = useCommunity();
  const form = useSchemaForm(paymentProofSchema, {
    ...getAllocationDefaults(openBills, billId),
    photo: null,
    note: "",
  });
  const submitProof = useRecoverableCommunityMutation(submitPaymentProof, {
    describeInput: ({ amountIdr }) => ({ subject: community.name, amountIdr }),
    successMessage: t("community.proofs.sent"),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t("community.proofs.formTitle")}
      form={form}
      mutation={submitProof}
      submitLabel={t("community.proofs.send")}
    >
      <BankAccountCard />
      <AllocationFields
        form={form}
        openBills={openBills}
        amountLabel={t("community.proofs.amount")}
      >
        <FormField
          form={form}
          name="photo"
          as={PhotoField}
          label={t("community.proofs.photo")}
          hint={t("community.proofs.photoHint")}
        />
      </AllocationFields>
      <FormField form={form} name="note" label={t("common.note")} />
    </FormScreen>
  );
}
