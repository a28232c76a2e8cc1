import { useTranslation } from "react-i18next";
import { useActiveStaff, useInactiveStaff } from "../staff/useStaff.js";

/** Picker options for all staff. Deactivated ones come last, and can still be owed wages. */
export function useStaffOptions() {
  const { t } = useTranslation();
  const results = [useActiveStaff(), useInactiveStaff()];
  return results
    .flatMap(({ data = [] }) => data)
    .map(({ id, name, role, active }) => ({
      value: id,
      label: name,
      description: active ? t(`roles.${role}`) : t("wages.inactive"),
    }));
}
