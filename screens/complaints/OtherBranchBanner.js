import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { useSession } from "../../hooks/useSession.js";

export default function OtherBranchBanner({ branchId }) {
  const { t } = useTranslation();
  const branchName = useSession().getBranch(branchId).name;
  return <Banner icon="storefront-outline" message={t("complaints.otherBranch", { branchName })} />;
}
