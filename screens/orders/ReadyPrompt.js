import { useCurrentOrder } from "../../hooks/orders/useOrders.js";
import RackSheet from "./RackSheet.js";

/** Asks for the rack of an order that has just become ready, and offers the message. */
export default function ReadyPrompt({ order, onClose }) {
  return <RackSheet offersMessage order={useCurrentOrder(order)} onClose={onClose} />;
}
