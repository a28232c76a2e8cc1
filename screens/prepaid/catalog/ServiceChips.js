import { useTranslation } from "react-i18next";
import Chip from "../../../components/Chip.js";
import Field from "../../../components/Field.js";
import Row from "../../../components/Row.js";
import { toggleItem } from "../../../utils/toggleItem.js";

/** A multiple choice among `services`. `value` lists the chosen ids. */
export default function ServiceChips({ services, value, error, onChange }) {
  const { t } = useTranslation();

  return (
    <Field
      label={t("packages.services")}
      hint={services.length === 0 && t("packages.noServices")}
      error={services.length > 0 && error}
    >
      <Row wrap>
        {services.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={value.includes(id) ? "checkmark-circle" : "ellipse-outline"}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleItem(value, id))}
          />
        ))}
      </Row>
    </Field>
  );
}
