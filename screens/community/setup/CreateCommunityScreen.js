import { useTranslation } from "react-i18next";
import CommunityForm from "./CommunityForm.js";

export default function CreateCommunityScreen() {
  const { t } = useTranslation();
  return <CommunityForm title={t("community.form.create")} />;
}
