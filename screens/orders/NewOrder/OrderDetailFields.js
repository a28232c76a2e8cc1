import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../../components/ChipGroup.js";
import ErrorText from "../../../components/ErrorText.js";
import { useSession } from "../../../hooks/useSession.js";
import QuantityInput from "../LineEditor/QuantityInput.js";

export function PieceCountField({ control }) {
  const { t } = useTranslation();
  const controller = useController({ control, name: "pieceCount" });

  return (
    <QuantityInput
      controller={controller}
      aria-label={t("orders.notes.pieceCount")}
      unitLabel={t("orders.notes.pieceUnit")}
      variant="section"
      keyboardType="number-pad"
    />
  );
}

export function PieceCountError({ control }) {
  const { errors } = useFormState({ control, name: "pieceCount" });
  return <ErrorText error={errors.pieceCount && { code: "order/invalid-piece-count" }} />;
}

/** A second tap clears the choice. A `savedFragrance` is offered even after it has left the list. */
export function FragranceField({ control, label, savedFragrance }) {
  const { business } = useSession();
  const fragrances = [...new Set([...business.fragrances, savedFragrance])].filter(Boolean);
  const { field } = useController({ control, name: "fragrance" });
  if (fragrances.length === 0) return null;

  return (
    <ChipGroup
      label={label}
      layout="scroll"
      options={fragrances.map((name) => ({ value: name, label: name }))}
      value={field.value}
      onChange={(name) => field.onChange(name === field.value ? "" : name)}
    />
  );
}
