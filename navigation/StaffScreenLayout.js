import { useState } from "react";
import ScreenErrorBoundary from "../components/errorBoundaries/ScreenErrorBoundary.js";
import RecordScreen from "../components/RecordScreen.js";
import { useSession } from "../hooks/useSession.js";
import CacheFirstScope from "./CacheFirstScope.js";

// Screens for viewing. One that copies a record into its state when it opens must not be listed.
const CACHE_FIRST_ROUTE_NAMES = new Set([
  "AuditEventList",
  "CashSession",
  "CashSessionDetail",
  "CashSessionHistory",
  "CheckoutList",
  "Community",
  "CommunityAnnouncementList",
  "CommunityCashBook",
  "CommunityDirectory",
  "ComplaintList",
  "CourseList",
  "CustomerDetail",
  "CustomerList",
  "Dashboard",
  "DeliveryDetail",
  "DeliveryList",
  "DriverDeliveries",
  "Equipment",
  "ExpenseDetail",
  "ExpenseList",
  "Marketplace",
  "OrderDetail",
  "OrderList",
  "PointsHistory",
  "Prepaid",
  "ReceivableList",
  "Reports",
  "ServiceList",
  "TransferList",
]);
// These hold only navigation.
const UNGATED_ROUTE_NAMES = new Set(["Tabs", "Menu"]);

/** Delays a screen that opens just after launch, so that no form starts from the cached session. */
function SessionRefreshGate({ children }) {
  const { isRefreshing } = useSession();
  const [isOpen, setIsOpen] = useState(!isRefreshing);
  if (!isOpen && !isRefreshing) setIsOpen(true);
  return isOpen ? children : <RecordScreen title="" result={{ isLoading: true }} />;
}

function wrapScreen(routeName, screen) {
  if (UNGATED_ROUTE_NAMES.has(routeName)) return screen;
  if (CACHE_FIRST_ROUTE_NAMES.has(routeName)) return <CacheFirstScope>{screen}</CacheFirstScope>;
  return <SessionRefreshGate>{screen}</SessionRefreshGate>;
}

/** The `screenLayout` of the signed-in navigators, which call it as a function: it can use no hook. */
export default function StaffScreenLayout({ route, children }) {
  return (
    <ScreenErrorBoundary route={route}>{wrapScreen(route.name, children)}</ScreenErrorBoundary>
  );
}
