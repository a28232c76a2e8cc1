import { useTranslation } from "react-i18next";
import { MAX_SERVICE_COUNT } from "../../domain/services/service.js";
import { useServices } from "../../hooks/services/useServices.js";
import { showToast } from "../../hooks/useToastStore.js";

/** Guards an action that activates a service. The lists would omit one above MAX_SERVICE_COUNT. */
export function useServiceLimit() {
  const { t } = useTranslation();
  const { data: services, isLoading } = useServices();
  const isAtLimit = services?.length >= MAX_SERVICE_COUNT;

  function runWithinLimit(activate) {
    if (isAtLimit) showToast(t("services.limitReached", { limit: MAX_SERVICE_COUNT }), "danger");
    else activate();
  }

  return { runWithinLimit, isLoading };
}
