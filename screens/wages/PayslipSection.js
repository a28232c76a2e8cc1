import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import { formatRupiah } from "../../domain/money.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";

/** A titled card of drafts or payslips. Renders nothing without any. */
export default function PayslipSection({ title, payslips, onOpen }) {
  const { formatRange } = useWageFormatters();
  if (payslips.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {payslips.map((payslip) => (
          <ListRow
            key={payslip.id ?? payslip.staffId}
            leading={<Avatar name={payslip.staffName} />}
            title={payslip.staffName}
            subtitle={formatRange(payslip)}
            value={formatRupiah(payslip.netIdr)}
            valueTone={payslip.status === "voided" ? "secondary" : "default"}
            onPress={() => onOpen(payslip)}
          />
        ))}
      </ListCard>
    </>
  );
}
