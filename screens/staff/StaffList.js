import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { useStaffList } from "../../hooks/staff/useStaff.js";
import StaffAccessSheet from "./StaffAccessSheet.js";
import StaffRow from "./StaffRow.js";

function NoStaffState() {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="people" title={t("staff.emptyTitle")} hint={t("staff.emptyHint")} />
  );
}

export default function StaffList({ active }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedStaff, setSelectedStaff] = useState(null);
  const staffList = useStaffList({ active });
  const hasOnlyOwner = active && staffList.data?.length === 1;

  return (
    <>
      <GroupedList
        result={staffList}
        header={
          active && (
            <ListCard>
              <ListRow
                leading={<IconTile icon="phone-portrait-outline" tone="violet" />}
                title={t("sharedDevices.title")}
                subtitle={t("sharedDevices.description")}
                onPress={() => navigation.navigate("SharedDeviceList")}
              />
            </ListCard>
          )
        }
        emptyState={
          <EmptyState
            illustration="people"
            title={t("staff.noInactiveTitle")}
            hint={t("staff.noInactiveHint")}
          />
        }
        renderRow={(staff) => <StaffRow staff={staff} onPress={setSelectedStaff} />}
        {...(hasOnlyOwner && { ListFooterComponent: NoStaffState })}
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
