import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import ListRow from "../../../components/ListRow.js";
import QueryView from "../../../components/QueryView.js";
import Text from "../../../components/Text.js";
import { calculateNetVariance } from "../../../domain/cash/laterCorrections.js";
import { formatRupiah } from "../../../domain/money.js";
import { useSessionCorrections } from "../../../hooks/cash/useCashCorrections.js";
import { useCategoryName } from "../../../hooks/expenses/useCategoryName.js";
import VarianceBanner from "../VarianceBanner.js";

function CountEntryRow({ entry }) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t(`countCorrections.fields.${entry.field}`)}
      subtitle={t("countCorrections.entry", entry)}
      value={formatRupiah(entry.amountIdr)}
    />
  );
}

function LaterCorrectionRow({ correction: { type, record } }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const { orderCode, method, category, amountIdr } = record;
  const details = [
    orderCode,
    method && t(`paymentMethods.${method}`),
    category && getCategoryName(category),
  ];

  return (
    <ListRow
      title={t(`laterCorrections.types.${type}`)}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatRupiah(Math.abs(amountIdr))}
    />
  );
}

/** Shows the corrected counts and later voids of the closed `cashSession`, and its net variance. */
export default function SessionCorrections({ cashSession }) {
  const { t } = useTranslation();
  const result = useSessionCorrections(cashSession);

  function renderCard({ countEntries, laterCorrections }) {
    if (countEntries.length + laterCorrections.length === 0) return null;
    return (
      <Card>
        <Text role="heading" variant="section">
          {t("laterCorrections.title")}
        </Text>
        {countEntries.map((entry, index) => (
          <CountEntryRow key={index} entry={entry} />
        ))}
        {laterCorrections.map((correction) => (
          <LaterCorrectionRow key={correction.record.id} correction={correction} />
        ))}
        <VarianceBanner
          title={t("laterCorrections.netVariance")}
          varianceIdr={calculateNetVariance(cashSession, { countEntries, laterCorrections })}
        />
      </Card>
    );
  }

  return (
    <QueryView result={result} skeletonHeights={[]}>
      {renderCard}
    </QueryView>
  );
}
