import { useTranslation } from "react-i18next";
import RadioList from "../../components/RadioList.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";

/** Chooses one of a branch's `remainders` by id, or null for separate cash. */
export default function RemainderField({ remainders, value, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(remainders[0].branchId).timeZone);
  const options = [
    ...remainders.map(({ id, amountIdr, staffName, leftAt }) => ({
      value: id,
      label: t("cashRemainders.option", { amountIdr }),
      description: `${staffName} · ${formatDate(leftAt, "dayMonthTime")}`,
    })),
    {
      value: null,
      label: t("cashRemainders.separate"),
      description: t("cashRemainders.separateHint"),
    },
  ];

  return (
    <RadioList
      label={t("cashRemainders.source")}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
