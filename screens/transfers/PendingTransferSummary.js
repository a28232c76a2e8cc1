import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import HeroCard from "../../components/HeroCard.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { MAX_PENDING_TRANSFER_COUNT } from "../../domain/transfers/transfer.js";
import { useSession } from "../../hooks/useSession.js";

export default function PendingTransferSummary({
  filter: { direction, branchId },
  count,
  onReceiveAll,
}) {
  const { t } = useTranslation();
  const branch = useSession().getBranch(branchId);

  return (
    <HeroCard>
      <Text variant="label" tone="inverse">
        {branch
          ? t(`transfers.pending.${direction}`, { branch: branch.name })
          : t("transfers.pending.all")}
      </Text>
      <Row wrap justify="space-between">
        <Text variant="headline" tone="inverse">
          {count < MAX_PENDING_TRANSFER_COUNT
            ? t("transfers.orderCount", { count })
            : t("transfers.orderCountAtLeast", { minimum: count })}
        </Text>
        {branch && direction === "incoming" && count > 1 && (
          <Button
            size="small"
            variant="inverse"
            label={t("transfers.receiveAll")}
            onPress={onReceiveAll}
          />
        )}
      </Row>
    </HeroCard>
  );
}
