import { useTranslation } from "react-i18next";
import ProgressBar from "../../../components/ProgressBar.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";

/** Collected against billed. With `isInverse`, it sits on a HeroCard. */
export default function RunProgress({ run, isInverse = false }) {
  const { t } = useTranslation();
  const { paidCount, billCount, collectedIdr, billedIdr } = run;
  const textTone = isInverse ? "inverse" : "secondary";

  function describeProgress() {
    if (!run.isComplete) return t("community.billing.issuing");
    if (billCount === 0) return t("community.billing.noBills");
    return t("community.billing.paidCount", { paidCount, billCount });
  }

  return (
    <>
      <ProgressBar
        value={collectedIdr}
        max={billedIdr}
        tone={isInverse ? "inverse" : "success"}
        label={t("community.billing.collected")}
      />
      <Row wrap justify="space-between">
        <Text variant="caption" tone={textTone}>
          {describeProgress()}
        </Text>
        {billedIdr > 0 && (
          <Text variant="caption" tone={textTone}>
            {t("community.billing.ofBilled", { amountIdr: billedIdr })}
          </Text>
        )}
      </Row>
    </>
  );
}
