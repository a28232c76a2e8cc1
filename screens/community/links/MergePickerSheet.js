import { useState } from "react";
import { useTranslation } from "react-i18next";
import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { canMergeAccounts } from "../../../domain/community/memberMerge.js";
import MemberPickerSheet from "../members/MemberPickerSheet.js";
import MergeSheet from "./MergeSheet.js";

/** Picks the duplicate of `account`, and then confirms their merge. */
export default function MergePickerSheet({ account, onClose }) {
  const { t } = useTranslation();
  const [duplicate, setDuplicate] = useState(null);

  if (duplicate) return <MergeSheet accounts={[account, duplicate]} onClose={onClose} />;
  return (
    <MemberPickerSheet
      title={t("community.merge.pickTitle")}
      hint={t("community.merge.pickHint", { name: account.name })}
      filter="admitted"
      isSelectable={(other) => canMergeAccounts(account, other) && wasAdmitted(other)}
      onSelect={setDuplicate}
      onClose={onClose}
    />
  );
}
