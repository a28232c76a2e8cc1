import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import ConfirmDeletionSheet from "./ConfirmDeletionSheet.js";

const ACCOUNT_EFFECT = { name: "account", icon: "person-remove-outline", tone: "danger" };
const STAFF_EFFECTS = [
  ACCOUNT_EFFECT,
  { name: "records", icon: "receipt-outline", tone: "success" },
];
const ONLY_OWNER_EFFECTS = [
  { name: "business", icon: "storefront-outline", tone: "danger" },
  ACCOUNT_EFFECT,
  { name: "staff", icon: "id-card-outline", tone: "warning" },
  { name: "shared", icon: "people-outline", tone: "neutral" },
];

/** Lists what is erased. `businessName` is set when the deletion erases that business too. */
export default function DeleteAccountSheet({ businessName = null, onClose }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) return <ConfirmDeletionSheet businessName={businessName} onClose={onClose} />;

  return (
    <ConfirmSheet
      isDestructive
      title={businessName ? t("account.deletion.businessTitle") : t("account.deletion.title")}
      message={
        businessName
          ? t("account.deletion.businessMessage", { businessName })
          : t("account.deletion.message")
      }
      confirmLabel={t("account.deletion.continue")}
      onConfirm={() => setIsConfirming(true)}
      onClose={onClose}
    >
      <ListCard>
        {(businessName ? ONLY_OWNER_EFFECTS : STAFF_EFFECTS).map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`account.deletion.effects.${name}.title`)}
            subtitle={t(`account.deletion.effects.${name}.hint`)}
          />
        ))}
      </ListCard>
    </ConfirmSheet>
  );
}
