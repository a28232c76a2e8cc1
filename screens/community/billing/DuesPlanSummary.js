import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Text from "../../../components/Text.js";
import { listUnissuedPeriods } from "../../../domain/community/duesPlan.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import DuesSchedule from "./DuesSchedule.js";
import DuesTerms from "./DuesTerms.js";
import IssueDuesSheet from "./IssueDuesSheet.js";

/** The dues plan with its next step, on a HeroCard. */
export default function DuesPlanSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, currentPeriod } = useCommunity();
  const [isIssuing, setIsIssuing] = useState(false);
  const periods = listUnissuedPeriods(community, currentPeriod);

  if (!community.duesPlan) {
    return (
      <>
        <Text tone="inverse">{t("community.plan.missingHint")}</Text>
        <Button
          variant="inverse"
          label={t("community.plan.setUp")}
          onPress={() => navigation.navigate("CommunityDuesPlan")}
        />
      </>
    );
  }
  return (
    <>
      <DuesTerms duesPlan={community.duesPlan} />
      <DuesSchedule />
      {periods.length > 0 && (
        <Button
          variant="inverse"
          label={t("community.plan.issueNow")}
          onPress={() => setIsIssuing(true)}
        />
      )}
      {isIssuing && <IssueDuesSheet onClose={() => setIsIssuing(false)} />}
    </>
  );
}
