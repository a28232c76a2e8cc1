import { useTranslation } from "react-i18next";
import HeroCard from "../../components/HeroCard.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import LocationError from "../../components/map/LocationError.js";
import Row from "../../components/Row.js";
import SwitchField from "../../components/SwitchField.js";
import Text from "../../components/Text.js";
import {
  endDuty,
  startDuty,
  useDutyStore,
  useIsOnDuty,
} from "../../hooks/deliveries/useDutyStore.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useSession } from "../../hooks/useSession.js";

const SHARING_STYLES = {
  shared: { icon: "radio", tone: "success" },
  locating: { icon: "locate-outline", tone: "warning" },
  offline: { icon: "cloud-offline-outline", tone: "warning" },
  removing: { icon: "time-outline", tone: "warning" },
  off: { icon: "moon-outline", tone: "neutral" },
};

/** Describes what cashiers can see, which lags behind the switch until a write succeeds. */
function getSharingState({ isOnDuty, isOnline, isPublished, isRemovalPending, sharingError }) {
  if (!isOnDuty) return isRemovalPending ? "removing" : "off";
  if (!isOnline) return "offline";
  return isPublished && !sharingError ? "shared" : "locating";
}

function Figure({ label, count = "–" }) {
  return (
    <Row accessible align="baseline" gap={6}>
      <Text variant="title" tone="inverse">
        {count}
      </Text>
      <Text variant="caption" tone="inverse">
        {label}
      </Text>
    </Row>
  );
}

export default function DutyCard({ openCount, doneCount }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const isOnDuty = useIsOnDuty();
  const isOnline = useIsOnline();
  const duty = useDutyStore();
  const sharingState = getSharingState({ ...duty, isOnDuty, isOnline });

  return (
    <>
      <HeroCard>
        <Row wrap justify="space-between">
          <Figure label={t("drivers.openCount")} count={openCount} />
          <Figure label={t("drivers.doneCount")} count={doneCount} />
        </Row>
        <ListCard>
          <SwitchField
            leading={<IconTile {...SHARING_STYLES[sharingState]} />}
            label={t("drivers.onDuty")}
            hint={t(`drivers.sharing.${sharingState}`)}
            value={isOnDuty}
            onChange={(isOn) => (isOn ? startDuty(staff.id) : endDuty())}
          />
        </ListCard>
      </HeroCard>
      <LocationError error={isOnline && duty.sharingError} />
    </>
  );
}
