import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import { useStaffList } from "../../hooks/staff/useStaff.js";
import StaffAccessSheet from "./StaffAccessSheet.js";
import StaffRow from "./StaffRow.js";

export default function StaffList({ active }) {
  const { t } = useTranslation();
  const [selectedStaff, setSelectedStaff] = useState(null);
  const staffList = useStaffList({ active });
  const hasOnlyOwner = active && staffList.data?.length === 1;

  return (
    <>
      <PaginatedList
        result={staffList}
        header={
          hasOnlyOwner && (
            <Banner
              icon="people-outline"
              title={t("staff.emptyTitle")}
              message={t("staff.emptyHint")}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t("staff.noInactiveTitle")}
            hint={t("staff.noInactiveHint")}
          />
        }
        renderItem={({ item }) => <StaffRow staff={item} onPress={setSelectedStaff} />}
      />
      {selectedStaff && (
        <StaffAccessSheet staff={selectedStaff} onClose={() => setSelectedStaff(null)} />
      )}
    </>
  );
}
