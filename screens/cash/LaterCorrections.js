import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import QueryView from "../../components/QueryView.js";
import Text from "../../components/Text.js";
import { calculateNetVariance } from "../../domain/cash/laterCorrections.js";
import { formatRupiah } from "../../domain/money.js";
import { useLaterCorrections } from "../../hooks/cash/useLaterCorrections.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import VarianceBanner from "./VarianceBanner.js";

/** Shows what was voided after `cashSession` closed, and its variance net of that. */
export default function LaterCorrections({ cashSession }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const result = useLaterCorrections(cashSession);

  function formatLabel({ type, record: { orderCode, method, category } }) {
    const details = [
      orderCode,
      method && t(`paymentMethods.${method}`),
      category && getCategoryName(category),
    ];
    return [t(`laterCorrections.types.${type}`), ...details].filter(Boolean).join(" · ");
  }

  return (
    <QueryView result={result} skeletonHeights={[]} emptyState={null}>
      {(corrections) => (
        <Card>
          <Text role="heading" variant="section">
            {t("laterCorrections.title")}
          </Text>
          {corrections.map((correction) => (
            <DetailRow
              key={correction.record.id}
              label={formatLabel(correction)}
              value={formatRupiah(Math.abs(correction.record.amountIdr))}
            />
          ))}
          <VarianceBanner
            title={t("laterCorrections.netVariance")}
            varianceIdr={calculateNetVariance(cashSession, corrections)}
          />
        </Card>
      )}
    </QueryView>
  );
}
