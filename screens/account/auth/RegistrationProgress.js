import { useTranslation } from "react-i18next";
import HeroCard from "../../../components/HeroCard.js";
import ProgressBar from "../../../components/ProgressBar.js";
import Text from "../../../components/Text.js";

/** Keyed by the route that follows account creation. */
export const STEP_COUNTS = { CreateBusiness: 3, JoinBusiness: 2 };

export default function RegistrationProgress({ stepNumber, stepCount, title, message }) {
  const { t } = useTranslation();
  const stepText = t("auth.step", { stepNumber, stepCount });

  return (
    <HeroCard>
      <Text variant="captionStrong" tone="inverse">
        {stepText}
      </Text>
      <ProgressBar tone="inverse" value={stepNumber} max={stepCount} label={stepText} />
      <Text role="heading" variant="title" tone="inverse">
        {title}
      </Text>
      <Text tone="inverse">{message}</Text>
    </HeroCard>
  );
}
