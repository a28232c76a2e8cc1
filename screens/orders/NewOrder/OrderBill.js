import Card from "../../../components/Card.js";
import DeductionRows from "../DeductionRows.js";
import RewardSurplusNotice from "../Deductions/RewardSurplusNotice.js";
import { useOrderPricing } from "./useOrderPricing.js";

/** Itemizes the deductions and the delivery fee. The footer shows rounding by itself. */
export default function OrderBill({ form, options }) {
  const { pricing } = useOrderPricing(form, options);
  if (!pricing) return null;
  const { discountIdr, pointsRedeemed, deliveryFeeIdr } = pricing;
  if (discountIdr === 0 && pointsRedeemed === 0 && deliveryFeeIdr === 0) return null;

  return (
    <Card>
      <DeductionRows pricing={pricing} />
      <RewardSurplusNotice pricing={pricing} />
    </Card>
  );
}
