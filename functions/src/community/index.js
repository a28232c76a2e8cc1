import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export const community = defineCallable(operations);
