import { EXAMPLE_VALUES, normalizeTemplate } from "../../domain/messages/message.js";
import { formatOrderCode } from "../../domain/orders/orderCode.js";
import { fillTemplate } from "../../domain/text.js";
import { useSession } from "../../hooks/useSession.js";

/** Returns `template` filled with an example order of the active branch. */
export function useExampleMessage(template) {
  const { business, activeBranch } = useSession();
  return fillTemplate(normalizeTemplate(template), {
    ...EXAMPLE_VALUES,
    kode: formatOrderCode(activeBranch.codePrefix, 412),
    usaha: business.name,
    cabang: activeBranch.name,
  });
}
