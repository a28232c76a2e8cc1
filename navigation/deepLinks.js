/** Opens `lipat://orders/<orderId>`, the content of an order's QR code. */
export const deepLinks = {
  prefixes: ["lipat://"],
  config: { initialRouteName: "Tabs", screens: { OrderDetail: "orders/:orderId" } },
};
