import { useTranslation } from "react-i18next";
import Chip from "../../../components/Chip.js";
import Field from "../../../components/Field.js";
import Row from "../../../components/Row.js";

/** A multiple choice among `services`. `value` lists the chosen ids. */
export default function ServiceChips({ services, value, error, onChange }) {
  const { t } = useTranslation();

  function toggleService(id) {
    onChange(value.includes(id) ? value.filter((otherId) => otherId !== id) : [...value, id]);
  }

  return (
    <Field
      label={t("packages.services")}
      hint={services.length === 0 && t("packages.noServices")}
      error={error}
    >
      <Row wrap>
        {services.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={value.includes(id) ? "checkmark-circle" : "ellipse-outline"}
            isSelected={value.includes(id)}
            onPress={() => toggleService(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
