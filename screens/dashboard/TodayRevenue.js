import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton.js";
import { formatRupiah } from "../../domain/money.js";
import { formatQuantity } from "../../domain/quantity.js";
import { useTodayFigures } from "../../hooks/reports/useReports.js";
import HeroFigure from "./HeroFigure.js";
import RevenueTrend from "./RevenueTrend.js";

export default function TodayRevenue({ now }) {
  const { t } = useTranslation();
  const { data: figures, error, retry } = useTodayFigures(now);

  if (error) {
    return (
      <HeroFigure
        label={t("dashboard.todayRevenue")}
        value="–"
        caption={t("dashboard.revenueFailed")}
      >
        <IconButton
          variant="inverse"
          icon="refresh"
          label={t("dashboard.reloadRevenue")}
          onPress={retry}
        />
      </HeroFigure>
    );
  }
  if (!figures) return <HeroFigure label={t("dashboard.todayRevenue")} caption=" " />;

  const details = [
    t("dashboard.sales", { salesIdr: figures.salesIdr }),
    t("dashboard.orderCount", { count: figures.orderCount }),
    figures.weightKg > 0 && formatQuantity(figures.weightKg, "kg"),
  ];

  return (
    <HeroFigure
      label={t("dashboard.todayRevenue")}
      value={formatRupiah(figures.revenueIdr)}
      caption={details.filter(Boolean).join(" · ")}
    >
      <RevenueTrend now={now} />
    </HeroFigure>
  );
}
