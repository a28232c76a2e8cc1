import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePendingSaveStore } from "../../hooks/saves/usePendingSaves.js";
import { useClient } from "../../hooks/useClient.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import Banner from "../Banner.js";
import Button from "../Button.js";
import Card from "../Card.js";
import ConfirmSheet from "../ConfirmSheet.js";
import Row from "../Row.js";
import { STATUS_STYLES } from "./pendingSaveDisplay.js";

/** The progress or failure of a write that follows a stored save, such as an order's photos. */
export default function FollowUpNotice({ followUp }) {
  const { t } = useTranslation();
  const client = useClient();
  const store = usePendingSaveStore();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { operation, code, status, error } = followUp;
  const bannerProps = { ...STATUS_STYLES[status], title: t(`followUps.${operation}.${status}`) };

  if (status === "sending") return <Banner {...bannerProps} />;

  return (
    <Card>
      <Banner
        {...bannerProps}
        message={[code, error && getErrorMessage(error)].filter(Boolean).join(" · ")}
      />
      <Row>
        <Button
          fill
          size="small"
          variant="dangerTonal"
          label={t("followUps.discard")}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          fill
          size="small"
          variant="tonal"
          label={t("common.retry")}
          disabled={!isOnline}
          onPress={() => store.sendFollowUps(client)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={bannerProps.title}
          message={t(`followUps.${operation}.discardMessage`, { code })}
          confirmLabel={t("followUps.discard")}
          onConfirm={() => store.removeFollowUp(client, followUp)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
