import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { useOpenCashSessions } from "../../hooks/cash/useCashSessions.js";
import { useSession } from "../../hooks/useSession.js";

/** Warns that colleagues have sessions open in `branchId`, whose cash must not be counted twice. */
export default function SeparateCashNotice({ branchId }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const { data: openSessions = [] } = useOpenCashSessions(branchId);
  const names = openSessions
    .filter(({ staffId }) => staffId !== staff.id)
    .map(({ staffName }) => staffName);
  if (names.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="people-outline"
      title={t("cashSession.colleaguesOpen", { names: names.join(", ") })}
      message={t("cashSession.separateCashHint")}
    />
  );
}
