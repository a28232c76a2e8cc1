import { useState } from "react";
import { useTranslation } from "react-i18next";
import RadioList from "../../../components/RadioList.js";
import { toggleItem } from "../../../utils/toggleItem.js";
import MemberPickerSheet from "../members/MemberPickerSheet.js";

/** A form input whose `value` is a list of member ids, or null for every active member. */
export default function RecipientField({ activeMemberCount, error, value, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const selectedIds = value ?? [];
  const options = [
    {
      value: "all",
      label: t("community.oneOff.allMembers"),
      description: t("community.members.count", { count: activeMemberCount }),
      icon: "people-outline",
    },
    {
      value: "chosen",
      label: t("community.oneOff.chosenMembers"),
      description: value && t("community.members.count", { count: value.length }),
      icon: "checkbox-outline",
      tone: "aqua",
    },
  ];

  function selectOption(option) {
    onChange(option === "all" ? null : selectedIds);
    setIsPicking(option === "chosen");
  }

  function toggleMember({ id }) {
    onChange(toggleItem(selectedIds, id));
  }

  return (
    <>
      <RadioList
        label={t("community.billing.recipients")}
        error={error}
        options={options}
        value={value ? "chosen" : "all"}
        onChange={selectOption}
      />
      {isPicking && (
        <MemberPickerSheet
          title={t("community.oneOff.chosenMembers")}
          selectedIds={selectedIds}
          onSelect={toggleMember}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
