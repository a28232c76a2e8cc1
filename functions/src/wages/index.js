import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export const wages = defineCallable(operations);
