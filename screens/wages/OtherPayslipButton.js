import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton.js";
import OptionSheet from "../../components/OptionSheet.js";
import { useStaffOptions } from "../../hooks/wages/useStaffOptions.js";

function StaffSheet(sheetProps) {
  const { t } = useTranslation();
  return <OptionSheet title={t("wages.staff")} options={useStaffOptions()} {...sheetProps} />;
}

/** Calls `onSelect(staffId)` for anyone, including those whom the month's list omits. */
export default function OtherPayslipButton({ onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="add" label={t("wages.list.other")} onPress={() => setIsOpen(true)} />
      {isOpen && <StaffSheet onChange={onSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}
