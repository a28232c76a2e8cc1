import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import PendingSaveList from "../../components/saves/PendingSaveList.js";

export default function ClosingPendingSaves({ isBlocked }) {
  const { t } = useTranslation();

  return (
    <>
      {isBlocked && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          message={t("pendingSaves.closingBlocked")}
        />
      )}
      <PendingSaveList />
    </>
  );
}
