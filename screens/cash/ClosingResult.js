import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SuccessHeader from "../../components/SuccessHeader.js";
import { useSession } from "../../hooks/useSession.js";
import HandoverButton from "../staff/pinSignIn/HandoverButton.js";
import ClosingDetailsCard from "./ClosingDetailsCard.js";
import ExpectedCashCard from "./ExpectedCashCard.js";
import NonCashCard from "./NonCashCard.js";
import SessionReportButton from "./SessionReportButton.js";
import VarianceBanner from "./VarianceBanner.js";

export default function ClosingResult({ cashSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff } = useSession();

  return (
    <ScreenContainer
      footer={
        <Row>
          <SessionReportButton fill variant="outline" sessionId={cashSession.id} />
          <Button fill label={t("common.done")} onPress={navigation.goBack} />
        </Row>
      }
    >
      <SuccessHeader title={t("cashSession.closed")} />
      <VarianceBanner varianceIdr={cashSession.varianceIdr} />
      {cashSession.staffId === staff.id && <HandoverButton variant="tonal" />}
      <ExpectedCashCard cashSession={cashSession} />
      <NonCashCard cashSession={cashSession} />
      <ClosingDetailsCard cashSession={cashSession} />
    </ScreenContainer>
  );
}
