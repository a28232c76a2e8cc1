import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import { useSession } from "../../hooks/useSession.js";

/** Chooses the id of one of `workers`. Other props go to ChipGroup. */
export default function WorkerPicker({ workers, ...fieldProps }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const options = workers.map(({ id, name }) => ({
    value: id,
    label: id === staff.id ? t("orderWork.self") : name,
  }));

  return <ChipGroup layout="scroll" options={options} {...fieldProps} />;
}
