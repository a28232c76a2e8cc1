import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import Text from "../../../components/Text.js";
import { formatRupiah } from "../../../domain/money.js";

/** The member count and the total of bills that are about to be issued. */
export default function BillingTotal({ title, memberCount, amountIdr }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Text variant="bodyStrong">{title}</Text>
      <DetailRow
        label={t("community.billing.recipients")}
        value={t("community.members.count", { count: memberCount })}
      />
      <DetailRow label={t("community.billing.amountEach")} value={formatRupiah(amountIdr)} />
      <Divider isDashed />
      <DetailRow
        isTotal
        label={t("common.total")}
        value={formatRupiah(memberCount * amountIdr)}
        valueTone="primary"
      />
    </Card>
  );
}
