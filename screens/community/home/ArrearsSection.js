import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ListCard from "../../../components/ListCard.js";
import SectionHeader from "../../../components/SectionHeader.js";
import ArrearsRow from "../reminders/ArrearsRow.js";
import TotalArrearsBanner from "../reminders/TotalArrearsBanner.js";

export default function ArrearsSection({ debtors, overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (debtors.length === 0) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={t("community.emptyFilters.arrears.title")}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t("community.standings.arrears")}
        action={{
          label: t("community.reminders.remindAll"),
          onPress: () => navigation.navigate("CommunityReminders"),
        }}
      />
      <TotalArrearsBanner overview={overview} />
      <ListCard>
        {debtors.map((account) => (
          <ArrearsRow key={account.id} account={account} />
        ))}
      </ListCard>
    </>
  );
}
