import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import SwitchField from "../../../components/SwitchField.js";
import { listValidLines } from "../../../domain/orders/lineDraft.js";
import { getUsedQty, listPackageUses, matchesAnyLine } from "../../../domain/prepaid/packageUse.js";
import { addQuantities, formatQuantity } from "../../../domain/quantity.js";
import { usePrepaidText } from "../usePrepaidText.js";
import { usePackageUse } from "./PackageUseProvider.js";

/** Renders nothing unless a package matches one of the form's lines. */
export default function PackageUseCard({ control }) {
  const { t } = useTranslation();
  const { formatRemaining } = usePrepaidText();
  const { availablePackages, usePackages, setUsePackages, applyPackages } = usePackageUse();
  const lineDrafts = useWatch({ control, name: "lines" });
  const lineTerms = lineDrafts.map(({ terms }) => terms);
  const lines = applyPackages(listValidLines(lineDrafts));
  const packages = availablePackages.filter((other) => matchesAnyLine([other], lineTerms));
  if (packages.length === 0) return null;

  const hasQuantity = matchesAnyLine(packages, lines);
  const isOn = hasQuantity ? listPackageUses(lines).length > 0 : usePackages !== false;

  function describeUse({ id, name, unit, availableQty }) {
    const usedQty = getUsedQty(lines, id);
    if (usedQty === 0) return formatRemaining({ name, unit, remainingQty: availableQty });
    return t("prepaid.order.packageUse", {
      name,
      quantity: formatQuantity(usedQty, unit),
      remaining: formatQuantity(addQuantities(availableQty, -usedQty), unit),
    });
  }

  return (
    <ListCard>
      <SwitchField
        leading={<Illustration name="package" />}
        label={t("prepaid.order.usePackage")}
        hint={isOn ? packages.map(describeUse).join("\n") : t("prepaid.order.packageOff")}
        value={isOn}
        onChange={setUsePackages}
      />
    </ListCard>
  );
}
