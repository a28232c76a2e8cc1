import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { getCheckoutStage } from "../../../domain/marketplace/fulfillment.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { STATUS_STYLES } from "./statusStyles.js";

/** Says what the checkout's flag or stage means for `party`. */
export default function CheckoutStatusBanner({ checkout, party }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { flag, hasOpenFlag, payment } = checkout;
  const stage = getCheckoutStage(checkout);
  const values = {
    deadline: formatDate(checkout.expiresAt, "dayMonthTime"),
    amountIdr: payment?.amountIdr,
  };

  if (flag) {
    return (
      <Banner
        tone={hasOpenFlag ? "warning" : "neutral"}
        icon="flag-outline"
        title={t(`checkouts.flags.${flag}.title`, values)}
        message={hasOpenFlag ? t(`checkouts.flags.${flag}.${party}`) : t("checkouts.flagResolved")}
      />
    );
  }
  return (
    <Banner
      {...STATUS_STYLES[stage]}
      title={t(`checkouts.statusTitles.${stage}`)}
      message={t(`checkouts.${party}.statusHints.${stage}`, values)}
    />
  );
}
