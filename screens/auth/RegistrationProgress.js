import { useTranslation } from "react-i18next";
import HeroCard from "../../components/HeroCard.js";
import ProgressBar from "../../components/ProgressBar.js";
import Text from "../../components/Text.js";

const STEP_COUNT = 2;

export default function RegistrationProgress({ stepNumber, title, message }) {
  const { t } = useTranslation();
  const stepText = t("auth.step", { stepNumber, stepCount: STEP_COUNT });

  return (
    <HeroCard>
      <Text variant="captionStrong" tone="inverse">
        {stepText}
      </Text>
      <ProgressBar tone="inverse" value={stepNumber} max={STEP_COUNT} label={stepText} />
      <Text role="heading" variant="title" tone="inverse">
        {title}
      </Text>
      <Text tone="inverse">{message}</Text>
    </HeroCard>
  );
}
