import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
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
import { useSession } from "../../hooks/useSession.js";

function Figure({ label, count = "–" }) {
  return (
    <Column fill accessible>
      <Text variant="caption" tone="inverse">
        {label}
      </Text>
      <Text variant="display" tone="inverse">
        {count}
      </Text>
    </Column>
  );
}

export default function DutyCard({ openCount, doneCount }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const isOnDuty = useIsOnDuty();
  const sharingError = useDutyStore((state) => state.sharingError);

  return (
    <>
      <HeroCard>
        <Row>
          <Figure label={t("drivers.openCount")} count={openCount} />
          <Figure label={t("drivers.doneCount")} count={doneCount} />
        </Row>
        <ListCard>
          <SwitchField
            leading={
              <IconTile
                icon={isOnDuty ? "radio" : "moon-outline"}
                tone={isOnDuty ? "success" : "neutral"}
              />
            }
            label={t("drivers.onDuty")}
            hint={isOnDuty ? t("drivers.onDutyHint") : t("drivers.offDutyHint")}
            value={isOnDuty}
            onChange={(isOn) => (isOn ? startDuty(staff.id) : endDuty())}
          />
        </ListCard>
      </HeroCard>
      <LocationError error={sharingError} />
    </>
  );
}
