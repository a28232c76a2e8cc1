import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";

/** Says when `pricing`'s reward is worth more than the bill. */
export default function RewardSurplusNotice({ pricing: { deductions, redeemedValueIdr } }) {
  const { t } = useTranslation();
  const discountIdr = deductions.reward?.discountIdr ?? 0;
  if (discountIdr <= redeemedValueIdr) return null;

  return (
    <Banner
      tone="warning"
      icon="gift-outline"
      title={t("corrections.deductions.rewardExceedsTitle")}
      message={t("corrections.deductions.rewardExceedsMessage", { discountIdr, redeemedValueIdr })}
    />
  );
}
