import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import SectionHeader from "../../../components/SectionHeader.js";
import { createLineDraft, toLineDraft } from "../../../domain/orders/lineDraft.js";
import LineCard from "./LineCard.js";
import LineCountNotice from "./LineCountNotice.js";
import ServiceSheet from "./ServiceSheet.js";
import ServiceTiles from "./ServiceTiles.js";

const TILE_COUNT = 6;

/** Edits the line drafts in `form`'s field "lines". A service in `savedLines` keeps its price. */
export default function LineEditor({ form, services, savedLines = [] }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "lines" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIds = fields.map((field) => field.terms.serviceId);
  const seeAllAction = { label: t("common.seeAll"), onPress: () => setIsSheetOpen(true) };

  function selectService(service) {
    if (selectedIds.includes(service.id)) {
      form.setFocus(`lines.${selectedIds.indexOf(service.id)}.quantityText`);
      return;
    }
    const savedLine = savedLines.find((line) => line.serviceId === service.id);
    const draft = savedLine ? toLineDraft(savedLine) : createLineDraft(service);
    append({ ...draft, autoFocus: draft.quantityText === "" }, { shouldFocus: false });
  }

  return (
    <>
      <SectionHeader
        title={t("orders.lines.title")}
        action={services.length > TILE_COUNT && seeAllAction}
      />
      <ServiceTiles
        services={services.slice(0, TILE_COUNT)}
        selectedIds={selectedIds}
        onSelect={selectService}
      />
      {fields.map(({ id, terms, autoFocus }, index) => (
        <LineCard
          key={id}
          control={form.control}
          index={index}
          terms={terms}
          autoFocus={autoFocus}
          onRemove={() => remove(index)}
        />
      ))}
      <LineCountNotice control={form.control} lineCount={fields.length} />
      {isSheetOpen && (
        <ServiceSheet
          services={services}
          selectedIds={selectedIds}
          onSelect={selectService}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
