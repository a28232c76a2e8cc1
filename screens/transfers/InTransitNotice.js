import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { useSession } from "../../hooks/useSession.js";

/** `transfer` is undefined until it has loaded. */
export default function InTransitNotice({ transfer }) {
  const { t } = useTranslation();
  const { getBranch } = useSession();

  return (
    <Banner
      tone="violet"
      icon="paper-plane-outline"
      title={
        transfer
          ? t("transfers.inTransitTitle", { branch: getBranch(transfer.toBranchId).name })
          : t("orders.badges.inTransit")
      }
      message={t("transfers.sendHint")}
    />
  );
}
