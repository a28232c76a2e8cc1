import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountHero from "../../../components/AmountHero.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import CardActions from "../../../components/CardActions.js";
import DetailRow from "../../../components/DetailRow.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { formatRupiah } from "../../../domain/money.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { useResponsibleStaff } from "../../../hooks/audit/useResponsibleStaff.js";
import { useCashDrop } from "../../../hooks/cash/useCashDrops.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useHasRole, useSession } from "../../../hooks/useSession.js";
import VarianceBanner from "../VarianceBanner.js";
import CashDropMenu from "./CashDropMenu.js";
import PendingDropActions from "./PendingDropActions.js";
import ReceivedAmountSheet from "./ReceivedAmountSheet.js";

function ResolutionCard({ cashDrop: { status, amountIdr, receivedIdr, resolution }, formatDate }) {
  const { t } = useTranslation();

  return (
    <Card>
      <DetailRow label={t(`cashDrops.resolvedBy.${status}`)} value={resolution.staffName} />
      <DetailRow label={t("cashDrops.time")} value={formatDate(resolution.at, "dateTime")} />
      {Boolean(resolution.reason) && (
        <DetailRow label={t("common.note")} value={resolution.reason} />
      )}
      {status === "confirmed" && (
        <>
          <DetailRow isTotal label={t("cashDrops.received")} value={formatRupiah(receivedIdr)} />
          <VarianceBanner varianceIdr={receivedIdr - amountIdr} />
        </>
      )}
    </Card>
  );
}

function CashDropDetails({ cashDrop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branchId, sessionId, status, source, amountIdr, note, createdAt } = cashDrop;
  const branch = useSession().getBranch(branchId);
  const isOwner = useHasRole(OWNER_ROLES);
  const { formatDate } = useFormatters(branch.timeZone);
  const { label: staffLabel } = useResponsibleStaff(cashDrop);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const sessionAction = {
    label: t("cashSession.detail"),
    onPress: () => navigation.navigate("CashSessionDetail", { sessionId }),
  };

  return (
    <ScreenContainer
      title={t("cashDrops.singular")}
      headerActions={<CashDropMenu cashDrop={cashDrop} />}
      footer={
        isOwner && status === "pending" && <PendingDropActions isPrimary cashDrop={cashDrop} />
      }
    >
      <AmountHero
        label={t(`cashDrops.sources.${source}`)}
        amountIdr={amountIdr}
        caption={note}
        accessory={<StatusBadge tone="inverse" label={t(`cashDrops.statuses.${status}`)} />}
      />
      <Card>
        <DetailRow label={t("cashDrops.from")} value={staffLabel} />
        <DetailRow label={t("common.branch")} value={branch.name} />
        <DetailRow label={t("cashDrops.time")} value={formatDate(createdAt, "dateTime")} />
        <CardActions actions={[sessionAction]} />
      </Card>
      {status !== "pending" && <ResolutionCard cashDrop={cashDrop} formatDate={formatDate} />}
      {isOwner && status === "confirmed" && (
        <Button
          variant="tonal"
          icon="create-outline"
          label={t("cashDrops.correct")}
          onPress={() => setIsCorrecting(true)}
        />
      )}
      {isCorrecting && (
        <ReceivedAmountSheet cashDrop={cashDrop} onClose={() => setIsCorrecting(false)} />
      )}
    </ScreenContainer>
  );
}

export default function CashDropDetailScreen({ route }) {
  const { t } = useTranslation();
  const result = useCashDrop(route.params.dropId);

  return (
    <RecordScreen title={t("cashDrops.singular")} result={result}>
      {(cashDrop) => <CashDropDetails cashDrop={cashDrop} />}
    </RecordScreen>
  );
}
