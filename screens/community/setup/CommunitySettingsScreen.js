import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Column from "../../../components/Column.js";
import HeroCard from "../../../components/HeroCard.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import Text from "../../../components/Text.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import DuesSchedule from "../billing/DuesSchedule.js";
import DuesTerms from "../billing/DuesTerms.js";
import { joinDetails } from "../shared/joinDetails.js";
import AdminSection from "./AdminSection.js";
import AdminSettings from "./AdminSettings.js";
import BankAccountCard from "./BankAccountCard.js";
import LeaveSheet from "./LeaveSheet.js";

export default function CommunitySettingsScreen() {
  const { t } = useTranslation();
  const { community, membership, isAdmin, isManager, isActiveMember } = useCommunity();
  const [isLeaving, setIsLeaving] = useState(false);
  const { name, city, timeZone, duesPlan } = community;
  const canLeave = !isManager && ["active", "pending"].includes(membership.status);

  return (
    <ScreenContainer title={t("community.settings.title")}>
      <HeroCard>
        <Column>
          <Text variant="title" tone="inverse">
            {name}
          </Text>
          <Text tone="inverse">{joinDetails([city, timeZone])}</Text>
        </Column>
        <DuesTerms duesPlan={duesPlan} />
        <DuesSchedule />
      </HeroCard>
      <BankAccountCard />
      {isActiveMember && <AdminSection />}
      {isAdmin && <AdminSettings />}
      {canLeave && (
        <Button
          variant="dangerTonal"
          icon="exit-outline"
          label={t("community.leave.confirm")}
          onPress={() => setIsLeaving(true)}
        />
      )}
      {isLeaving && <LeaveSheet onClose={() => setIsLeaving(false)} />}
    </ScreenContainer>
  );
}
