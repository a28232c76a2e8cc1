import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { useStaffCashSession } from "../../hooks/cash/useCashSessions.js";

/** Prompts an owner to close the open session of `staffId`. Calls `onNavigate` before it leaves. */
export default function OpenSessionNotice({ staffId, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cashSession } = useStaffCashSession(staffId);
  if (!cashSession) return null;

  function openClosing() {
    onNavigate?.();
    navigation.navigate("CloseCashSession", { sessionId: cashSession.id });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-open-outline"
        title={t("cashSession.colleaguesOpen", { names: cashSession.staffName })}
        message={t("cashSession.closeBeforeChange", {
          amountIdr: calculateExpectedCash(cashSession),
        })}
      />
      <Button
        variant="outline"
        icon="lock-closed-outline"
        label={t("cashSession.close")}
        onPress={openClosing}
      />
    </>
  );
}
