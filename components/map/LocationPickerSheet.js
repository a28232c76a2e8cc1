import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatCoordinates, getCoordinates, parseCoordinates } from "../../domain/coordinates.js";
import { createParserSchema } from "../../domain/fieldSchemas.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useSession } from "../../hooks/useSession.js";
import { getBoundingRegion } from "../../utils/mapRegion.js";
import Button from "../Button.js";
import Sheet from "../Sheet.js";
import TextField from "../TextField.js";
import MapCard from "./MapCard.js";

const coordinatesTextSchema = createParserSchema(parseCoordinates, null);
const MARKER = { id: "selection", icon: "location", tone: "primary" };

export default function LocationPickerSheet({ value, onPick, onClose }) {
  const { t } = useTranslation();
  const { map } = useDevice();
  // There is no session while a new user creates their first branch.
  const branch = useSession()?.activeBranch;
  const center = value ?? (branch && getCoordinates(branch));
  const [region, setRegion] = useState(() => getBoundingRegion(center ? [center] : []));
  const [text, setText] = useState(value ? formatCoordinates(value) : "");
  const { data: coordinates, error } = coordinatesTextSchema.safeParse(text);

  function changeText(nextText) {
    setText(nextText);
    const { data } = coordinatesTextSchema.safeParse(nextText);
    if (data) setRegion(getBoundingRegion([data]));
  }

  return (
    <Sheet
      title={map.isAvailable ? t("location.pickerTitle") : t("location.enterCoordinates")}
      onClose={onClose}
      footer={
        <Button
          label={t("location.confirm")}
          disabled={!coordinates}
          onPress={() => onPick(coordinates)}
        />
      }
    >
      <TextField
        label={t("location.coordinates")}
        placeholder={t("location.coordinatesPlaceholder")}
        error={error && { code: error.issues[0].message }}
        icon="link-outline"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={text}
        onChange={changeText}
      />
      <MapCard
        region={region}
        markers={coordinates ? [{ ...MARKER, ...coordinates }] : []}
        onPress={(point) => setText(formatCoordinates(point))}
      />
    </Sheet>
  );
}
