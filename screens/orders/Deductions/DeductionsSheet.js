import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DetailRow from "../../../components/DetailRow.js";
import ErrorText from "../../../components/ErrorText.js";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { sumBy } from "../../../domain/collections.js";
import { assertRedeemable, getRedeemablePoints } from "../../../domain/loyalty/points.js";
import { formatRupiah } from "../../../domain/money.js";
import { assertDiscountAllowed, getDiscountLimit } from "../../../domain/orders/discount.js";
import { orderDeductionsSchema } from "../../../domain/orders/orderFormSchemas.js";
import { calculateDiscount, calculateOrderPricing } from "../../../domain/orders/orderPricing.js";
import { formatDecimal } from "../../../domain/quantity.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import DraftSheet from "../NewOrder/DraftSheet.js";
import DiscountFields from "./DiscountFields.js";
import RedemptionFields from "./RedemptionFields.js";
import RewardSurplusNotice from "./RewardSurplusNotice.js";

/** Edits the `deductions` of a new order with `lines`, or of an edit of the stored `order`. */
export default function DeductionsSheet({ lines, order, customer, deductions, onChange, onClose }) {
  const { t } = useTranslation();
  const { business, staff } = useSession();
  const form = useSchemaForm(orderDeductionsSchema, {
    discountIdr: deductions.discountIdr || "",
    discountPercent: deductions.discountPercent ? formatDecimal(deductions.discountPercent) : "",
    pointsRedeemed: deductions.pointsRedeemed || "",
    reward: deductions.reward,
  });
  const values = orderDeductionsSchema.safeParse(useWatch({ control: form.control })).data;
  const subtotalIdr = sumBy(lines, (line) => line.subtotalIdr);
  const points = order ? getRedeemablePoints(customer, order) : customer.points;

  function priceValues() {
    const terms = order ?? { ...deductions, rounding: business.rounding };
    const newPricing = calculateOrderPricing({ ...terms, ...values, lines });
    assertDiscountAllowed({ business, staff, order }, newPricing);
    assertRedeemable({ points }, newPricing.pointsRedeemed);
    return newPricing;
  }
  const { value: pricing, error } = captureDomainError(() => values && priceValues());

  return (
    <DraftSheet
      title={t("orders.deductions.title")}
      form={form}
      summary={
        pricing ? (
          <>
            <RewardSurplusNotice pricing={pricing} />
            <DetailRow isTotal label={t("common.total")} value={formatRupiah(pricing.totalIdr)} />
          </>
        ) : (
          <ErrorText error={error} />
        )
      }
      submitLabel={t("orders.deductions.apply")}
      isInvalid={Boolean(error)}
      onChange={onChange}
      onClose={onClose}
    >
      <DiscountFields
        form={form}
        subtotalIdr={subtotalIdr}
        limitIdr={getDiscountLimit({ business, staff, order }, subtotalIdr)}
      />
      <RedemptionFields
        form={form}
        points={points}
        payableIdr={subtotalIdr - (values ? calculateDiscount(subtotalIdr, values) : 0)}
        savedReward={order?.deductions.reward}
      />
    </DraftSheet>
  );
}
