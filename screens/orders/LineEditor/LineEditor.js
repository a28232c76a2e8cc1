import { useMemo, useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import {
  createLineDraft,
  replacesSuggestion,
  toLineDraft,
} from "../../../domain/orders/lineDraft.js";
import { listBranchServices } from "../../../domain/services/branchPrices.js";
import { groupServices } from "../../../domain/services/serviceGroups.js";
import LineCard from "./LineCard.js";
import LineCountNotice from "./LineCountNotice.js";
import ServiceSheet from "./ServiceSheet.js";
import ServiceTiles from "./ServiceTiles.js";

function hasService(group, serviceId) {
  return group.services.some(({ id }) => id === serviceId);
}

/**
 * Edits the line drafts in `form`'s field "lines", with those of `services` that `branchId` offers.
 * A service in `savedLines` keeps its price. `weightAccessory` is shown beside the first weight, and
 * `details` in that line's card, or else in the first.
 */
export default function LineEditor({
  form,
  services,
  branchId,
  savedLines = [],
  weightAccessory,
  details,
}) {
  const { control } = form;
  const { fields, append, remove, update } = useFieldArray({ control, name: "lines" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = useMemo(
    () => groupServices(listBranchServices(services, branchId)),
    [services, branchId],
  );
  const serviceIds = useWatch({
    control,
    name: "lines",
    compute: (drafts) => drafts.map(({ terms }) => terms.serviceId),
  });
  const weightIndex = fields.findIndex(({ terms }) => terms.unit === "kg");
  const findLineIndex = (group) =>
    fields.findIndex(({ terms }) => hasService(group, terms.serviceId));
  const pickerProps = {
    groups,
    isSelected: (group) => findLineIndex(group) !== -1,
    onSelect: selectGroup,
  };

  function createDraft(service) {
    const savedLine = savedLines.find((line) => line.serviceId === service.id);
    return savedLine ? toLineDraft(savedLine) : createLineDraft(service);
  }

  function selectGroup(group) {
    const lineIndex = findLineIndex(group);
    if (lineIndex !== -1) {
      form.setFocus(`lines.${lineIndex}.quantityText`);
      return;
    }
    const draft = createDraft(group.services[0]);
    const field = { ...draft, autoFocus: draft.quantityText === "" };
    if (replacesSuggestion(draft, form.getValues("lines.0"))) update(0, field);
    else append(field, { shouldFocus: false });
  }

  // An order has one line for each service.
  function listSpeeds({ terms }, index) {
    const group = groups.find((candidate) => hasService(candidate, terms.serviceId));
    const otherIds = serviceIds.filter((_, otherIndex) => otherIndex !== index);
    return group?.services.filter(({ id }) => !otherIds.includes(id)) ?? [];
  }

  return (
    <>
      <ServiceTiles {...pickerProps} onShowAll={() => setIsSheetOpen(true)} />
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          control={control}
          index={index}
          speeds={listSpeeds(field, index)}
          getTerms={(service) => createDraft(service).terms}
          autoFocus={field.autoFocus}
          accessory={index === weightIndex && weightAccessory}
          onRemove={() => remove(index)}
        >
          {index === Math.max(weightIndex, 0) && details}
        </LineCard>
      ))}
      <LineCountNotice control={control} lineCount={fields.length} />
      {isSheetOpen && <ServiceSheet {...pickerProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
