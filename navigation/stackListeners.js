import { blockTaps } from "../hooks/useDoubleTapGuard.js";

/** A stack's `screenListeners`. A tap meant for the previous screen must not reach the next one. */
export const stackListeners = { blur: blockTaps };
