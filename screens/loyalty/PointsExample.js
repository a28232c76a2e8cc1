import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { calculateEarnedPoints } from "../../domain/loyalty/points.js";

const EXAMPLE_TOTAL_IDR = 100000;

export default function PointsExample({ pointsPerIdr }) {
  const { t } = useTranslation();
  const points = calculateEarnedPoints(EXAMPLE_TOTAL_IDR, pointsPerIdr);

  return (
    <Banner
      tone="success"
      icon="star-outline"
      title={t("loyalty.example", { totalIdr: EXAMPLE_TOTAL_IDR, count: points })}
      message={t("loyalty.exampleValue", { valueIdr: points })}
    />
  );
}
