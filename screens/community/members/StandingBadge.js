import { useTranslation } from "react-i18next";
import StatusBadge from "../../../components/StatusBadge.js";

const STANDING_TONES = {
  manager: "primary",
  officer: "violet",
  unbilled: "neutral",
  pending: "warning",
  left: "neutral",
  removed: "neutral",
  rejected: "neutral",
  arrears: "danger",
  exempt: "aqua",
  unpaid: "warning",
  settled: "success",
};

export default function StandingBadge({ standing }) {
  const { t } = useTranslation();
  return (
    <StatusBadge tone={STANDING_TONES[standing]} label={t(`community.standings.${standing}`)} />
  );
}
