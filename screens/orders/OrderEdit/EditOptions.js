import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { calculateEditedDueAt } from "../../../domain/orders/orderEdit.js";
import { createDeductions } from "../../../domain/orders/orderPricing.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSession } from "../../../hooks/useSession.js";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";
import DeductionsSheet from "../Deductions/DeductionsSheet.js";
import { formatDeductions } from "../Deductions/formatDeductions.js";
import DueDateSheet from "../NewOrder/DueDateSheet.js";

/** The rows that open the due time and the deductions of the edit in `form`. */
export default function EditOptions({ form, order, customer }) {
  const { t } = useTranslation();
  const originBranch = useSession().getBranch(order.originBranchId);
  const { formatDate } = useFormatters(originBranch.timeZone);
  const { applyPackages } = usePackageUse();
  const now = useNow();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const [lineDrafts, manualDueAt, deductions] = useWatch({
    control: form.control,
    name: ["lines", "dueAt", "deductions"],
  });
  const lineTerms = lineDrafts.map(({ terms }) => terms);
  const dueAt = manualDueAt ?? calculateEditedDueAt(order, lineTerms, originBranch);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="time-outline" tone="aqua" />}
          title={t("orders.due.summary", { time: formatDate(dueAt, "weekdayDateTime") })}
          subtitle={manualDueAt ? t("orders.due.custom") : t("corrections.edit.automaticDueAt")}
          onPress={() => setSheet({ name: "dueAt" })}
        />
        <ListRow
          leading={<IconTile icon="pricetag-outline" tone="warning" />}
          title={t("orders.deductions.title")}
          subtitle={formatDeductions(t, deductions) || t("corrections.edit.noDeductions")}
          onPress={form.handleSubmit(({ lines }) => setSheet({ name: "deductions", lines }))}
        />
      </ListCard>
      {sheet?.name === "dueAt" && (
        <DueDateSheet
          dueAt={dueAt}
          isCustom={manualDueAt !== null}
          minimumDate={now}
          timeZone={originBranch.timeZone}
          onChange={(values) => setValue("dueAt", values.dueAt)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "deductions" && (
        <DeductionsSheet
          lines={applyPackages(sheet.lines)}
          order={order}
          customer={customer}
          deductions={deductions}
          onChange={(values) => setValue("deductions", createDeductions(values))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
