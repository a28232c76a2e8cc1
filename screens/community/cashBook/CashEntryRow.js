import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { isPriorPeriodCorrection, isReversal } from "../../../domain/community/cashBook.js";
import { formatSignedRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";

const KIND_TILES = {
  opening: { icon: "flag-outline", tone: "primary" },
  income: { icon: "arrow-down", tone: "success" },
  expense: { icon: "arrow-up", tone: "danger" },
  reversal: { icon: "arrow-undo-outline", tone: "neutral" },
};
const KINDS_IMPLIED_BY_SIGN = ["income", "expense"];

export default function CashEntryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { formatPeriod } = useCommunityFormatters();
  const kind = isReversal(entry) ? "reversal" : entry.kind;

  return (
    <ListRow
      leading={<IconTile {...KIND_TILES[kind]} />}
      title={entry.description ?? t("community.cashEntry.voidedDues")}
      subtitle={joinDetails([
        !KINDS_IMPLIED_BY_SIGN.includes(kind) && t(`community.cashKinds.${kind}`),
        isPriorPeriodCorrection(entry) && formatPeriod(entry.originalPeriod, "monthYear"),
        entry.staffName,
        entry.photoPath && t("community.cashEntry.hasPhoto"),
      ])}
      value={formatSignedRupiah(entry.amountIdr)}
      valueTone={KIND_TILES[kind].tone}
      onPress={onPress}
    />
  );
}
