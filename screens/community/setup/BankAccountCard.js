import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useSharing } from "../../../hooks/useSharing.js";

export default function BankAccountCard() {
  const { t } = useTranslation();
  const { bankName, bankAccountNumber, bankAccountHolder } = useCommunity().community;
  const { copyText } = useSharing();

  if (!bankName) return <Banner tone="warning" message={t("community.bank.missing")} />;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="business-outline" tone="success" />}
        title={`${bankName} ${bankAccountNumber}`}
        subtitle={t("community.bank.heldBy", { name: bankAccountHolder })}
        action={
          <Button
            size="small"
            variant="tonal"
            label={t("common.copy")}
            accessibilityLabel={t("community.bank.copy")}
            onPress={() => copyText(bankAccountNumber, t("community.bank.copied"))}
          />
        }
      />
    </ListCard>
  );
}
