import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Icon from "../../../components/Icon.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { calculateDueAt } from "../../../domain/orders/orderPricing.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useNow } from "../../../hooks/useNow.js";
import DueDateSheet from "./DueDateSheet.js";

/** A null `dueAt` follows the longest turnaround among `form`'s lines. */
export default function DueDateOption({ form, branch, dueAt, isUnweighed, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(branch.timeZone);
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const lineTerms = useWatch({
    control: form.control,
    name: "lines",
    compute: (lineDrafts) => lineDrafts.map((draft) => draft.terms),
  });
  const effectiveDueAt = dueAt ?? calculateDueAt(lineTerms, now, branch);
  const summary =
    isUnweighed && !dueAt
      ? t("weighing.dueLater")
      : t("orders.due.summary", { time: formatDate(effectiveDueAt, "weekdayDateTime") });

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Icon name="time-outline" size={22} tone="aqua" />}
          title={dueAt || lineTerms.length > 0 ? summary : t("orders.due.title")}
          subtitle={dueAt && t("orders.due.custom")}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <DueDateSheet
          dueAt={effectiveDueAt}
          isCustom={dueAt !== null}
          minimumDate={now}
          timeZone={branch.timeZone}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
