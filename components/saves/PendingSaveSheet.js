import { useTranslation } from "react-i18next";
import { formatRupiah } from "../../domain/money.js";
import { usePendingSaveStore } from "../../hooks/saves/usePendingSaves.js";
import { useClient } from "../../hooks/useClient.js";
import { useMutation } from "../../hooks/useMutation.js";
import Banner from "../Banner.js";
import Button from "../Button.js";
import DetailRow from "../DetailRow.js";
import ErrorText from "../ErrorText.js";
import OfflineBanner from "../OfflineBanner.js";
import SaveButton from "../SaveButton.js";
import Sheet from "../Sheet.js";
import PendingSaveCard from "./PendingSaveCard.js";
import { STATUS_STYLES } from "./pendingSaveDisplay.js";

function UnconfirmedActions({ saveId, onClose }) {
  const { t } = useTranslation();
  const store = usePendingSaveStore();
  const check = useMutation((client) => store.check(client, saveId));

  return (
    <>
      <ErrorText error={check.error} />
      <SaveButton mutation={check} label={t("pendingSaves.check")} onPress={check.run} />
      <Button variant="tonal" label={t("pendingSaves.checkLater")} onPress={onClose} />
    </>
  );
}

function UnsentActions({ saveId }) {
  const { t } = useTranslation();
  const store = usePendingSaveStore();
  // An automatic check can replace "check later" with "discard" just before a tap.
  const resend = useMutation((client) => store.resend(client, saveId));
  const discard = useMutation((client) => store.discard(client, saveId));

  return (
    <>
      <ErrorText error={discard.error ?? resend.error} />
      <SaveButton
        mutation={resend}
        label={t("pendingSaves.resend")}
        disabled={discard.isPending}
        onPress={resend.run}
      />
      <SaveButton
        mutation={discard}
        variant="dangerTonal"
        label={t("pendingSaves.discard")}
        disabled={resend.isPending}
        onPress={discard.run}
      />
    </>
  );
}

/** Resolves a pending `save`. `onClose` leaves it pending. */
export default function PendingSaveSheet({ save, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const store = usePendingSaveStore();
  const { saveId, status, result } = save;
  const footersByStatus = {
    sending: <Button isLoading label={t("pendingSaves.statuses.sending")} />,
    unconfirmed: <UnconfirmedActions key={saveId} saveId={saveId} onClose={onClose} />,
    unsent: <UnsentActions key={saveId} saveId={saveId} />,
    stored: (
      <Button
        label={t("pendingSaves.acknowledge")}
        onPress={() => store.acknowledge(client, saveId)}
      />
    ),
  };

  return (
    <Sheet
      title={t(`pendingSaves.titles.${status}`)}
      footer={footersByStatus[status]}
      onClose={onClose}
    >
      <OfflineBanner isForm />
      <PendingSaveCard save={save} />
      {result?.changeIdr > 0 && (
        <DetailRow
          isTotal
          valueTone="success"
          label={t("payments.change")}
          value={formatRupiah(result.changeIdr)}
        />
      )}
      <Banner tone={STATUS_STYLES[status].tone} message={t(`pendingSaves.messages.${status}`)} />
    </Sheet>
  );
}
