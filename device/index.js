import { camera } from "./camera.js";
import { connectivity } from "./connectivity.js";
import DateTimePicker from "./DateTimePicker.js";
import { images } from "./images.js";
import { printer } from "./printer.js";
import { sharing } from "./sharing.js";
import { browser, clipboard, haptics, linking, locale } from "./system.js";

/** The adapters that App receives on a phone. */
export const device = {
  browser,
  camera,
  clipboard,
  connectivity,
  DateTimePicker,
  haptics,
  images,
  linking,
  locale,
  printer,
  sharing,
};
