import { useState } from "react";
import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useServiceGroups } from "../../hooks/services/useServices.js";
import ServiceForm from "./ServiceForm/ServiceForm.js";

/** `route.params` is `{ groupId, archived?, isCopy? }`, or undefined for a new service. */
export default function ServiceFormScreen({ route }) {
  const { t } = useTranslation();
  const { groupId, archived, isCopy } = route.params ?? {};
  const groups = useServiceGroups({ archived });
  const liveGroup = groups.data?.find(({ id }) => id === groupId);
  // Archiving or restoring removes the group from `groups` before the form closes.
  const [group, setGroup] = useState(liveGroup);
  if (liveGroup && liveGroup !== group) setGroup(liveGroup);

  if (!groupId) return <ServiceForm />;
  return (
    <RecordScreen title={t("services.edit")} result={{ ...groups, data: group }}>
      {() => (isCopy ? <ServiceForm template={group} /> : <ServiceForm group={group} />)}
    </RecordScreen>
  );
}
