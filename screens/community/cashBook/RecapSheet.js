import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import QueryView from "../../../components/QueryView.js";
import Sheet from "../../../components/Sheet.js";
import { createRecapMessage } from "../../../domain/community/messages.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useDuesRun } from "../../../hooks/community/useCommunityRecords.js";
import { combineResults } from "../../../hooks/useLiveData.js";
import { useSharing } from "../../../hooks/useSharing.js";
import MessageBubble from "../../messages/MessageBubble.js";

export default function RecapSheet({ period, statement, onClose }) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const { openWhatsApp } = useSharing();
  const result = combineResults({ duesRun: useDuesRun(period) });
  const text = result.data && createRecapMessage({ community, period, statement, ...result.data });

  function shareRecap() {
    onClose();
    openWhatsApp({ text });
  }

  return (
    <Sheet
      title={t("community.recap.title")}
      footer={
        <Button
          icon="logo-whatsapp"
          label={t("community.recap.send")}
          disabled={!text}
          onPress={shareRecap}
        />
      }
      onClose={onClose}
    >
      <QueryView result={result} skeletonHeights={[240]}>
        {() => <MessageBubble text={text} />}
      </QueryView>
    </Sheet>
  );
}
