import Ionicons from "@expo/vector-icons/Ionicons";
import { getForegroundColor } from "../theme/index.js";

export default function Icon({ name, size = 20, tone = "default" }) {
  return <Ionicons name={name} size={size} color={getForegroundColor(tone)} aria-hidden />;
}
