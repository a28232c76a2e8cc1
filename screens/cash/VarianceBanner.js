import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { formatSignedRupiah } from "../../domain/money.js";
import { getVarianceDisplay } from "./varianceDisplay.js";

export default function VarianceBanner({ varianceIdr, title }) {
  const { t } = useTranslation();
  const { kind, tone, icon } = getVarianceDisplay(varianceIdr);

  return (
    <Banner
      tone={tone}
      icon={icon}
      title={title ?? t(`cashSession.variances.${kind}`)}
      value={formatSignedRupiah(varianceIdr)}
    />
  );
}
