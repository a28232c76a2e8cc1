import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import EmptyState from "../../components/EmptyState.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import PaginatedList from "../../components/PaginatedList.js";
import { useStaffList } from "../../hooks/staff/useStaff.js";
import StaffAccessSheet from "./StaffAccessSheet.js";
import StaffRow from "./StaffRow.js";

export default function StaffList({ active }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedStaff, setSelectedStaff] = useState(null);
  const staffList = useStaffList({ active });
  const hasOnlyOwner = active && staffList.data?.length === 1;

  return (
    <>
      <PaginatedList
        result={staffList}
        header={
          active && (
            <>
              <ListCard>
                <ListRow
                  leading={<IconTile icon="phone-portrait-outline" tone="violet" />}
                  title={t("sharedDevices.title")}
                  subtitle={t("sharedDevices.description")}
                  onPress={() => navigation.navigate("SharedDeviceList")}
                />
              </ListCard>
              {hasOnlyOwner && (
                <Banner
                  icon="people-outline"
                  title={t("staff.emptyTitle")}
                  message={t("staff.emptyHint")}
                />
              )}
            </>
          )
        }
        emptyState={
          <EmptyState
            illustration="people"
            title={t("staff.noInactiveTitle")}
            hint={t("staff.noInactiveHint")}
          />
        }
        renderItem={({ item }) => <StaffRow staff={item} onPress={setSelectedStaff} />}
      />
      {selectedStaff && (
        <StaffAccessSheet
          staff={staffList.data?.find(({ id }) => id === selectedStaff.id) ?? selectedStaff}
          onClose={() => setSelectedStaff(null)}
        />
      )}
    </>
  );
}
