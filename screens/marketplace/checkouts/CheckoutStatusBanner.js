import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { STATUS_STYLES } from "./statusStyles.js";

/** Says what the checkout's flag or status means for `party`. */
export default function CheckoutStatusBanner({ checkout, party }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, flag, hasOpenFlag, payment } = checkout;
  const values = {
    deadline: formatDate(checkout.expiresAt, "dayMonthTime"),
    paidAt: payment && formatDate(payment.recordedAt, "dayMonthTime"),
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
      {...STATUS_STYLES[status]}
      title={t(`checkouts.statusTitles.${status}`)}
      message={t(`checkouts.${party}.statusHints.${status}`, values)}
    />
  );
}
