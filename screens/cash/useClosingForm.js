import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { closeCashSession } from "../../data/cash/commands.js";
import { calculateVariance } from "../../domain/cash/cashSession.js";
import { sessionClosingSchema } from "../../domain/cash/cashSessionSchemas.js";
import { rupiahSchema } from "../../domain/fieldSchemas.js";
import { formatSignedRupiah } from "../../domain/money.js";
import { hasUnresolvedSessionSave } from "../../domain/saves/pendingSave.js";
import { usePendingSaves } from "../../hooks/saves/usePendingSaves.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

/**
 * Returns the `formProps` of a FormScreen or FormSheet, `varianceIdr`, null without a count, and
 * `isBlocked`, true while the expected cash may lack a pending save.
 */
export function useClosingForm(cashSession) {
  const { t } = useTranslation();
  const form = useSchemaForm(sessionClosingSchema, {
    closingCountIdr: "",
    remainderIdr: null,
    closingNote: "",
  });
  const closeSession = useMutation(closeCashSession);
  const isBlocked = hasUnresolvedSessionSave(usePendingSaves(), cashSession.id);
  const mutation = { ...closeSession, isDisabled: closeSession.isDisabled || isBlocked };
  const count = rupiahSchema.safeParse(
    useWatch({ control: form.control, name: "closingCountIdr" }),
  );
  const varianceIdr = count.success ? calculateVariance(cashSession, count.data) : null;
  // Closing is final, and on a small phone the keyboard covers the variance banner.
  const submitLabel = varianceIdr
    ? t("cashSession.closeWithVariance", { variance: formatSignedRupiah(varianceIdr) })
    : t("cashSession.close");
  const onSubmit = (values) =>
    mutation.run({ ...values, sessionId: cashSession.id, expectedVarianceIdr: varianceIdr });

  return { varianceIdr, isBlocked, formProps: { form, mutation, submitLabel, onSubmit } };
}
