import { application } from "./application.js";
import { camera } from "./camera.js";
import { connectivity } from "./connectivity.js";
import { createPushService } from "./createPushService.js";
import DateTimePicker from "./DateTimePicker.js";
import { documents } from "./documents.js";
import { files } from "./files.js";
import { images } from "./images.js";
import { location } from "./location.js";
import { map } from "./map.js";
import { printer } from "./printer.js";
import { secureStorage } from "./secureStorage.js";
import { sharing } from "./sharing.js";
import { browser, clipboard, haptics, linking, locale } from "./system.js";

/** The adapters that App receives on a phone. */
export const device = {
  application,
  browser,
  camera,
  clipboard,
  connectivity,
  DateTimePicker,
  documents,
  files,
  haptics,
  images,
  linking,
  locale,
  location,
  map,
  printer,
  pushService: createPushService(),
  secureStorage,
  sharing,
};
