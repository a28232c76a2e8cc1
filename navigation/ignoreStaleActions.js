const REMOVAL_ACTION_TYPES = ["GO_BACK", "POP", "POP_TO", "POP_TO_TOP", "REPLACE"];

function isStaleAction({ routes }, { type, source }) {
  if (!source || !REMOVAL_ACTION_TYPES.includes(type)) return false;
  return !routes.some(({ key }) => key === source);
}

/**
 * Returns overrides for the stack's `router`, which applies a removal to the focused route. Without
 * them, a save that completes after its screen has closed would remove another screen.
 */
export function ignoreStaleActions(router) {
  return {
    getStateForAction: (state, action, options) =>
      isStaleAction(state, action) ? state : router.getStateForAction(state, action, options),
  };
}
