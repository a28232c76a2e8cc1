import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import EmptyState from "../../../components/EmptyState.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";

const STATUS_STYLES = {
  unconfirmed: { tone: "warning", icon: "cloud-offline-outline" },
  unsaved: { tone: "danger", icon: "alert-circle-outline" },
};

export default function InterruptionNotice({ interruption: { status, summary }, isFullScreen }) {
  const { t } = useTranslation();
  const noticeProps = { title: t(`interruptedSave.${status}.title`), ...STATUS_STYLES[status] };
  const message = t(`interruptedSave.${status}.message`);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="receipt-outline" />}
          title={summary.title}
          subtitle={summary.subtitle}
          value={formatRupiah(summary.amountIdr)}
          valueTone="primary"
        />
      </ListCard>
      {isFullScreen ? (
        <EmptyState hint={message} {...noticeProps} />
      ) : (
        <Banner message={message} {...noticeProps} />
      )}
    </>
  );
}
