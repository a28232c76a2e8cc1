import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { MAX_BRANCH_COUNT } from "../../domain/branches/branch.js";
import { useSession } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import BusinessProfileCard from "../account/settings/BusinessProfileCard.js";
import BranchCard from "./BranchCard.js";

export default function BranchListScreen({ navigation }) {
  const { t } = useTranslation();
  const { branches } = useSession();

  function addBranch() {
    if (branches.length < MAX_BRANCH_COUNT) navigation.navigate("BranchForm");
    else showToast(t("branches.limitReached", { limit: MAX_BRANCH_COUNT }), "danger");
  }

  return (
    <ScreenContainer
      title={t("branches.title")}
      footer={<Button icon="add" label={t("branches.add")} onPress={addBranch} />}
    >
      <BusinessProfileCard />
      {branches.map((branch) => (
        <BranchCard
          key={branch.id}
          branch={branch}
          onPress={(branchId) => navigation.navigate("BranchForm", { branchId })}
        />
      ))}
    </ScreenContainer>
  );
}
