/** Opens `lipat://orders/<orderId>`, the content of a bag label's QR code. */
export const deepLinks = {
  prefixes: ["lipat://"],
  config: {
    initialRouteName: "Tabs",
    // The pattern excludes an encoded slash, with which a document reference throws.
    screens: { OrderDetail: "orders/:orderId([A-Za-z0-9_-]+)" },
  },
};
