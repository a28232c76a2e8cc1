import { Image } from "expo-image";
import { illustrations } from "../assets/illustrations/index.js";
import { sizes } from "../theme/index.js";

/** A decorative drawing. `name` is a file in assets/illustrations, without its extension. */
export default function Illustration({ name, size = sizes.rowLeading }) {
  return (
    <Image
      source={illustrations[name]}
      recyclingKey={name}
      cachePolicy="memory"
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
