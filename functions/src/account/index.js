import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export const account = defineCallable(operations);

export { eraseBusiness } from "./eraseBusiness.js";
