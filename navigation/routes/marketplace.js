import { OWNER_ROLES } from "../../domain/roles.js";
import CartScreen from "../../screens/marketplace/cart/CartScreen.js";
import CheckoutScreen from "../../screens/marketplace/cart/CheckoutScreen.js";
import CheckoutDetailScreen from "../../screens/marketplace/checkouts/CheckoutDetailScreen.js";
import CheckoutListScreen from "../../screens/marketplace/checkouts/CheckoutListScreen.js";
import GatewayScreen from "../../screens/marketplace/listings/GatewayScreen.js";
import ListingFormScreen from "../../screens/marketplace/listings/ListingFormScreen.js";
import ListingListScreen from "../../screens/marketplace/listings/ListingListScreen.js";
import MarketplaceScreen from "../../screens/marketplace/MarketplaceScreen.js";
import ProductDetailScreen from "../../screens/marketplace/ProductDetailScreen.js";
import HiddenSellerListScreen from "../../screens/marketplace/sellers/HiddenSellerListScreen.js";

export const marketplaceRoutes = [
  { name: "Marketplace", component: MarketplaceScreen, roles: OWNER_ROLES },
  { name: "ProductDetail", component: ProductDetailScreen, roles: OWNER_ROLES },
  { name: "Cart", component: CartScreen, roles: OWNER_ROLES },
  { name: "Checkout", component: CheckoutScreen, roles: OWNER_ROLES },
  { name: "CheckoutList", component: CheckoutListScreen, roles: OWNER_ROLES },
  { name: "CheckoutDetail", component: CheckoutDetailScreen, roles: OWNER_ROLES },
  { name: "ListingList", component: ListingListScreen, roles: OWNER_ROLES },
  { name: "ListingForm", component: ListingFormScreen, roles: OWNER_ROLES },
  { name: "HiddenSellerList", component: HiddenSellerListScreen, roles: OWNER_ROLES },
  { name: "Gateway", component: GatewayScreen, roles: OWNER_ROLES },
];
