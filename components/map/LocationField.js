import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatCoordinates, getCoordinates } from "../../domain/coordinates.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useMutation } from "../../hooks/useMutation.js";
import { readPosition } from "../../utils/readPosition.js";
import Button from "../Button.js";
import Card from "../Card.js";
import Column from "../Column.js";
import Field from "../Field.js";
import IconButton from "../IconButton.js";
import IconTile from "../IconTile.js";
import Row from "../Row.js";
import Text from "../Text.js";
import LocationError from "./LocationError.js";
import LocationPickerSheet from "./LocationPickerSheet.js";

/** A form input for a map point. `value` is `{ lat, lng }` or null. */
export default function LocationField({ label, hint, error, value, onChange }) {
  const { t } = useTranslation();
  const { location, map } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const locate = useMutation(() => readPosition(location), {
    onSuccess: (position) => onChange(getCoordinates(position)),
  });

  function pickCoordinates(coordinates) {
    setIsPicking(false);
    locate.reset();
    onChange(coordinates);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Card>
        <Row gap={10}>
          <IconTile icon="location-outline" tone={value ? "success" : "neutral"} size={44} />
          <Column fill>
            <Text variant="bodyStrong">{value ? t("location.set") : t("location.unset")}</Text>
            {value && (
              <Text variant="caption" tone="secondary">
                {formatCoordinates(value)}
              </Text>
            )}
          </Column>
          {value && (
            <IconButton icon="close" label={t("location.clear")} onPress={() => onChange(null)} />
          )}
        </Row>
        <Row>
          <Button
            fill
            variant="tonal"
            size="small"
            icon="locate-outline"
            label={t("location.useCurrent")}
            isLoading={locate.isPending}
            onPress={locate.run}
          />
          <Button
            fill
            variant="tonal"
            size="small"
            icon="map-outline"
            label={map.isAvailable ? t("location.pickOnMap") : t("location.enterCoordinates")}
            onPress={() => setIsPicking(true)}
          />
        </Row>
        <LocationError error={locate.error} />
      </Card>
      {isPicking && (
        <LocationPickerSheet
          value={value}
          onPick={pickCoordinates}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
