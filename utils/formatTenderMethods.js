export function formatTenderMethods(t, tenders) {
  return tenders.map(({ method }) => t(`paymentMethods.${method}`)).join(" + ");
}
