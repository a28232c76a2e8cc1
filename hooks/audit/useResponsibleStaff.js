import { useTranslation } from "react-i18next";
import { getBusinessDocument } from "../../data/references.js";
import { useLiveDocument } from "../useLiveData.js";

function getStaffReference(client, staffId) {
  return getBusinessDocument(client, "staff", staffId);
}

/**
 * Returns `{ name, label }` for the staff member whom a record names by id. Staff choose their own
 * names, so `label` adds the role, which they cannot choose.
 */
export function useResponsibleStaff({ staffId, staffName }) {
  const { t } = useTranslation();
  const { data: staff } = useLiveDocument("responsibleStaff", getStaffReference, staffId);
  if (!staff) return { name: staffName, label: staffName };
  return { name: staff.name, label: `${staff.name} (${t(`roles.${staff.role}`)})` };
}
