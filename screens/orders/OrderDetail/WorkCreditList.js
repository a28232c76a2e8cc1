import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import { WORK_STAGES } from "../../../domain/orders/workCredits.js";

/** Who is credited with each completed stage. Renders nothing before the first one. */
export default function WorkCreditList({ order: { workCredits } }) {
  const { t } = useTranslation();
  const stages = WORK_STAGES.filter((stage) => stage in workCredits);
  if (stages.length === 0) return null;

  return (
    <Card>
      {stages.map((stage) => (
        <DetailRow
          key={stage}
          label={t(`orderWork.workerOf.${stage}`)}
          value={workCredits[stage].staffName}
        />
      ))}
    </Card>
  );
}
