import { useTranslation } from "react-i18next";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import CommunityForm from "./CommunityForm.js";

export default function EditCommunityScreen() {
  const { t } = useTranslation();
  return <CommunityForm title={t("community.form.edit")} community={useCommunity().community} />;
}
