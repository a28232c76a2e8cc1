import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { openCashSession } from "../../data/cash/commands.js";
import { sessionOpeningSchema } from "../../domain/cash/cashSessionSchemas.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";

const OPENING_PRESETS = [0, 50000, 100000, 200000].map((amountIdr) => ({ amountIdr }));

export default function OpenCashSessionSheet({ title, branchId, onOpened, onClose }) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const sessionId = useDocumentId();
  const form = useSchemaForm(sessionOpeningSchema, { openingIdr: "" });
  const openSession = useMutation(openCashSession, {
    successMessage: t("cashSession.opened"),
    onSuccess: () => onOpened(sessionId),
  });

  return (
    <FormSheet
      title={title}
      form={form}
      mutation={openSession}
      submitLabel={t("cashSession.open")}
      onSubmit={({ openingIdr }) => openSession.run({ sessionId, branchId, openingIdr })}
      onClose={onClose}
    >
      <Banner
        icon="storefront-outline"
        title={getBranch(branchId).name}
        message={t("cashSession.openHint")}
      />
      <FormField
        form={form}
        name="openingIdr"
        as={AmountInput}
        label={t("cashSession.openingCash")}
        presets={OPENING_PRESETS}
      />
    </FormSheet>
  );
}
