import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";

const STATUS_STYLES = {
  unconfirmed: { tone: "warning", icon: "cloud-offline-outline" },
  unsaved: { tone: "danger", icon: "alert-circle-outline" },
};

export default function InterruptionNotice({ interruption: { status, summary } }) {
  const { t } = useTranslation();

  return (
    <>
      <Banner
        title={t(`interruptedSave.${status}.title`)}
        message={t(`interruptedSave.${status}.message`)}
        {...STATUS_STYLES[status]}
      />
      <ListCard>
        <ListRow
          title={summary.title}
          subtitle={summary.subtitle}
          value={formatRupiah(summary.amountIdr)}
          valueTone="primary"
        />
      </ListCard>
    </>
  );
}
