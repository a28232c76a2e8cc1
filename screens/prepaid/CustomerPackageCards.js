import { useNavigation } from "@react-navigation/native";
import { listValidPackages } from "../../domain/prepaid/balances.js";
import { useNow } from "../../hooks/useNow.js";
import CustomerPackageCard from "./CustomerPackageCard.js";

export default function CustomerPackageCards({ customer, onSell }) {
  const navigation = useNavigation();

  return listValidPackages(customer, useNow()).map((customerPackage) => (
    <CustomerPackageCard
      key={customerPackage.id}
      customerPackage={customerPackage}
      onOpen={() => navigation.navigate("PrepaidHistory", { customerId: customer.id })}
      onSell={onSell}
    />
  ));
}
