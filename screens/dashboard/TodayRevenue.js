import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import IconButton from "../../components/IconButton.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { useTodayFigures } from "../../hooks/reports/useReports.js";
import HeroFigure from "./HeroFigure.js";

export default function TodayRevenue({ now }) {
  const { t } = useTranslation();
  const { data: figures, error, retry } = useTodayFigures(now);

  if (error) {
    return (
      <HeroFigure label={t("dashboard.revenueFailed")}>
        <IconButton
          variant="inverse"
          icon="refresh"
          label={t("dashboard.reloadRevenue")}
          onPress={retry}
        />
      </HeroFigure>
    );
  }
  if (!figures) return <HeroFigure label={t("dashboard.todayRevenue")} />;

  return (
    <HeroFigure label={t("dashboard.todayRevenue")} value={formatRupiah(figures.revenueIdr)}>
      <Column>
        <Text variant="caption" tone="inverse">
          {t("dashboard.sales", { salesIdr: figures.salesIdr })}
        </Text>
        <Text variant="caption" tone="inverse">
          {t("reports.orderCount", { count: figures.orderCount })}
        </Text>
      </Column>
    </HeroFigure>
  );
}
