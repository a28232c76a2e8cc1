import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useOverview } from "../../../hooks/community/useCommunityRecords.js";
import OneOffBillForm from "./OneOffBillForm.js";

export default function OneOffBillScreen() {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t("community.oneOff.title")} result={useOverview()}>
      {(overview) => <OneOffBillForm activeMemberCount={overview.activeMemberCount} />}
    </RecordScreen>
  );
}
