/** @jest-environment-options {"isTriggerless": true} */
import { getStateFromPath, StackActions, StackRouter } from "@react-navigation/native";
import { deepLinks } from "../../navigation/deepLinks.js";
import { ignoreStaleActions } from "../../navigation/ignoreStaleActions.js";

const ROUTER_OPTIONS = {
  routeNames: ["Tabs", "ServiceList", "Receipt"],
  routeParamList: {},
  routeGetIdList: {},
};

function listRouteNamesAfter(action) {
  const router = StackRouter({});
  const routes = [{ name: "Tabs" }, { name: "ServiceList", key: "open-route" }];
  const state = router.getRehydratedState({ routes }, ROUTER_OPTIONS);
  const nextState = ignoreStaleActions(router).getStateForAction(state, action, ROUTER_OPTIONS);
  return nextState.routes.map(({ name }) => name);
}

test("an open screen goes back", () => {
  expect(listRouteNamesAfter({ type: "GO_BACK", source: "open-route" })).toEqual(["Tabs"]);
});

test.each([{ type: "GO_BACK" }, StackActions.replace("Receipt")])(
  "$type from a closed screen removes no other screen",
  (action) => {
    expect(listRouteNamesAfter({ ...action, source: "closed-route" })).toEqual([
      "Tabs",
      "ServiceList",
    ]);
  },
);

test("an order's link opens its detail above the tabs", () => {
  expect(getStateFromPath("orders/aB3-x", deepLinks.config).routes).toMatchObject([
    { name: "Tabs" },
    { name: "OrderDetail", params: { orderId: "aB3-x" } },
  ]);
});

test("a link with an invalid order id opens nothing", () => {
  expect(getStateFromPath("orders/a%2Fb", deepLinks.config)).toBeUndefined();
});
