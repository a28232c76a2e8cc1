import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import ErrorText from "../../components/ErrorText.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useLiabilities } from "../../hooks/prepaid/usePrepaid.js";
import { listPrepaidTables } from "./prepaidTables.js";

export default function PrepaidReportSection({ report }) {
  const { t } = useTranslation();
  const { data: liabilities, error } = useLiabilities();

  return (
    <>
      {listPrepaidTables(report, { t, liabilities }).map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <Card>
            {rows.map(([label, value]) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
          </Card>
        </Fragment>
      ))}
      <ErrorText error={error} />
    </>
  );
}
