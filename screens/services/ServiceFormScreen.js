import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useServiceGroups } from "../../hooks/services/useServices.js";
import ServiceForm from "./ServiceForm.js";

export default function ServiceFormScreen({ route }) {
  const { t } = useTranslation();
  const serviceId = route.params?.serviceId ?? null;
  const groups = useServiceGroups();
  const data = groups.data?.find(({ services }) => services.some(({ id }) => id === serviceId));

  if (!serviceId) return <ServiceForm title={t("services.add")} />;
  return (
    <RecordScreen title={t("services.edit")} result={{ ...groups, data }}>
      {(service) => <ServiceForm title={t("services.edit")} service={service} />}
    </RecordScreen>
  );
}
