import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import Divider from "../../components/Divider.js";
import ErrorText from "../../components/ErrorText.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import SaveButton from "../../components/SaveButton.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { markAuditEvents } from "../../data/audit/auditEvents.js";
import { useMutation } from "../../hooks/useMutation.js";
import { getRecordRoute } from "./auditDisplay.js";
import { useAuditEventText } from "./useAuditEventText.js";

export default function AuditEventSheet({ auditEvent, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, staffName, reason, isReviewed } = auditEvent;
  const { tile, title, amount, subject, staff, branchName, time } = useAuditEventText(auditEvent);
  const route = getRecordRoute(auditEvent);
  const mutation = useMutation(markAuditEvents, { onSuccess: onClose });

  function openRecord() {
    onClose();
    navigation.navigate(route.name, route.params);
  }

  return (
    <Sheet
      title={title}
      isBusy={mutation.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={mutation.error} />
          {route && (
            <Button variant="outline" label={t("auditReview.openRecord")} onPress={openRecord} />
          )}
          <SaveButton
            mutation={mutation}
            variant={isReviewed ? "tonal" : "primary"}
            label={isReviewed ? t("auditReview.unmark") : t("auditReview.mark")}
            onPress={() => mutation.run({ auditEventIds: [id], isReviewed: !isReviewed })}
          />
        </>
      }
    >
      <OfflineBanner />
      {amount && <Banner {...tile} title={t("cashMovements.amount")} value={amount} />}
      <Card>
        {Boolean(subject) && (
          <>
            <Text variant="bodyStrong">{subject}</Text>
            <Divider isDashed />
          </>
        )}
        <DetailRow label={t("auditReview.staff")} value={staff.label} />
        {staff.name !== staffName && (
          <DetailRow label={t("auditReview.formerName")} value={staffName} />
        )}
        <DetailRow label={t("common.branch")} value={branchName} />
        <DetailRow label={t("cashDrops.time")} value={time} />
        {Boolean(reason) && <DetailRow label={t("common.reason")} value={reason} />}
      </Card>
    </Sheet>
  );
}
