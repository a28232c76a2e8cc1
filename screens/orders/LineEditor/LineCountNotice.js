import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ErrorText from "../../../components/ErrorText.js";

/** The hint for an order without lines, or the error for too few or too many. */
export default function LineCountNotice({ control, lineCount }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: "lines", exact: true });
  const code = (errors.lines?.root ?? errors.lines)?.message;

  if (code) return <ErrorText error={{ code }} />;
  if (lineCount > 0) return null;
  return <Banner icon="hand-left-outline" message={t("orders.lines.emptyHint")} />;
}
