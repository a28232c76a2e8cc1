import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListRow from "../../components/ListRow.js";
import StatusBadge from "../../components/StatusBadge.js";
import { calculateDistance, formatDistance, getCoordinates } from "../../domain/coordinates.js";
import { useSession } from "../../hooks/useSession.js";
import { usePositionDescription } from "./usePositionDescription.js";

export default function DriverRow({ driver: { name, branchId, position }, ...rowProps }) {
  const { t } = useTranslation();
  const branch = useSession().getBranch(branchId);
  const describePosition = usePositionDescription();
  const commonProps = { leading: <Avatar name={name} />, title: name, ...rowProps };

  if (!position) {
    const badge = <StatusBadge label={t("drivers.offDutyBadge")} />;
    return <ListRow subtitle={branch.name} trailing={badge} {...commonProps} />;
  }

  const { ageText, isStale } = describePosition(position);
  const distanceText = getCoordinates(branch)
    ? t("location.distanceFromBranch", {
        distance: formatDistance(calculateDistance(branch, position)),
        branch: branch.name,
      })
    : branch.name;

  return (
    <ListRow
      subtitle={distanceText}
      trailing={
        <StatusBadge
          tone={isStale ? "warning" : "success"}
          icon={isStale ? "time" : "radio"}
          label={ageText}
        />
      }
      {...commonProps}
    />
  );
}
