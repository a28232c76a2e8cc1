import { OWNER_ROLES } from "../../domain/roles.js";

export const marketplaceRoutes = [
  {
    name: "Marketplace",
    getComponent: () => require("../../screens/marketplace/MarketplaceScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "ProductDetail",
    getComponent: () => require("../../screens/marketplace/ProductDetailScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "Cart",
    getComponent: () => require("../../screens/marketplace/cart/CartScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "Checkout",
    getComponent: () => require("../../screens/marketplace/cart/CheckoutScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "CheckoutList",
    getComponent: () =>
      require("../../screens/marketplace/checkouts/CheckoutListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "CheckoutDetail",
    getComponent: () =>
      require("../../screens/marketplace/checkouts/CheckoutDetailScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "ListingList",
    getComponent: () => require("../../screens/marketplace/listings/ListingListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "ListingForm",
    getComponent: () => require("../../screens/marketplace/listings/ListingFormScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "HiddenSellerList",
    getComponent: () =>
      require("../../screens/marketplace/sellers/HiddenSellerListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "Gateway",
    getComponent: () => require("../../screens/marketplace/listings/GatewayScreen.js").default,
    roles: OWNER_ROLES,
  },
];
