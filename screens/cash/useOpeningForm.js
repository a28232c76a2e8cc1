import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { openCashSession } from "../../data/cash/commands.js";
import { sessionOpeningSchema } from "../../domain/cash/cashSessionSchemas.js";
import { rupiahSchema } from "../../domain/fieldSchemas.js";
import { formatSignedRupiah } from "../../domain/money.js";
import { useCashRemainders } from "../../hooks/cash/useCashDrops.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useFrozenValue } from "../../hooks/useFrozenValue.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";

/** `selectedId` is null for separate cash. Without a selection, the user's own remainder comes first. */
function findRemainder(remainders, selectedId, staff) {
  if (selectedId === null) return undefined;
  return (
    remainders.find(({ id }) => id === selectedId) ??
    remainders.find(({ staffId }) => staffId === staff.id) ??
    remainders[0]
  );
}

/**
 * Returns the `formProps` of a FormSheet, the result of the branch's `remainders`, the `remainder`
 * that the opening claims, and `differenceIdr`, by which the typed amount differs from that.
 */
export function useOpeningForm(branchId, onOpened) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const sessionId = useDocumentId();
  const openSession = useMutation(openCashSession, {
    successMessage: t("cashSession.opened"),
    onSuccess: () => onOpened(sessionId),
  });
  const remainders = useFrozenValue(useCashRemainders(branchId), openSession.isPending);
  const [selectedId, selectRemainder] = useState();
  const remainder = findRemainder(remainders.data ?? [], selectedId, staff);
  const form = useSchemaForm(sessionOpeningSchema, { openingIdr: "" });

  const defaultOpening = remainder?.amountIdr ?? "";
  useEffect(() => {
    if (!form.getFieldState("openingIdr").isDirty) form.reset({ openingIdr: defaultOpening });
  }, [form, defaultOpening]);

  const opening = rupiahSchema.safeParse(useWatch({ control: form.control, name: "openingIdr" }));
  const differenceIdr = remainder && opening.success ? opening.data - remainder.amountIdr : 0;
  const formProps = {
    form,
    mutation: { ...openSession, isDisabled: openSession.isDisabled || !remainders.data },
    submitLabel: differenceIdr
      ? t("cashSession.openWithDifference", { difference: formatSignedRupiah(differenceIdr) })
      : t("cashSession.open"),
    onSubmit: ({ openingIdr }) =>
      openSession.run({ sessionId, branchId, openingIdr, remainderId: remainder?.id }),
  };

  return { remainders, remainder, selectRemainder, differenceIdr, formProps };
}
