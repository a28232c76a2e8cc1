import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { colors } from "../theme/index.js";
import Banner from "./Banner.js";
import Button from "./Button.js";
import Row from "./Row.js";
import SaveButton from "./SaveButton.js";
import Text from "./Text.js";
import TextButton from "./TextButton.js";

/**
 * A footer that steps through the records of the paginated `result` for which `needsDraft(record)`
 * is true. `onOpen(record)` opens the draft; `mutation` records that, which ends `needsDraft`.
 */
export default function WhatsAppStepper({ result, needsDraft, mutation, finishedTitle, onOpen }) {
  const { t } = useTranslation();
  const [skippedIds, setSkippedIds] = useState([]);
  const { data: records, hasMore, loadMore } = result;
  const remainingRecords = records.filter(needsDraft);
  const recipient = remainingRecords.find(({ id }) => !skippedIds.includes(id));

  useEffect(() => {
    if (!recipient && hasMore) loadMore();
  }, [records, recipient, hasMore, loadMore]);

  if (!recipient && hasMore) return <ActivityIndicator color={colors.primary} />;
  if (!recipient && remainingRecords.length > 0) {
    return (
      <Banner
        tone="neutral"
        title={t("whatsAppStepper.skipped", { total: remainingRecords.length })}
        action={
          <TextButton label={t("whatsAppStepper.restart")} onPress={() => setSkippedIds([])} />
        }
      />
    );
  }
  if (!recipient) {
    return <Banner tone="success" icon="checkmark-done-outline" title={finishedTitle} />;
  }
  return (
    <>
      <Text variant="label" numberOfLines={1}>
        {t("whatsAppStepper.next", { name: recipient.name })}
      </Text>
      <Row>
        <Button
          variant="outline"
          label={t("whatsAppStepper.skip")}
          onPress={() => setSkippedIds([...skippedIds, recipient.id])}
        />
        <SaveButton
          fill
          mutation={mutation}
          icon="logo-whatsapp"
          label={t("whatsAppStepper.open")}
          onPress={() => onOpen(recipient)}
        />
      </Row>
    </>
  );
}
