import { credentialsKey } from "../shared/credentials.js";
import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export const messages = defineCallable(operations, { secrets: [credentialsKey] });
