import { useState } from "react";
import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import Icon from "../../../components/Icon.js";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import NoMatchState from "../../../components/NoMatchState.js";
import SearchField from "../../../components/SearchField.js";
import Sheet from "../../../components/Sheet.js";
import { normalizeText } from "../../../domain/text.js";
import { formatUnitPrice, UNIT_TILES } from "../../services/serviceDisplay.js";

export default function ServiceSheet({ services, selectedIds, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const searchTerm = normalizeText(searchText).toLowerCase();
  const matches = services.filter(({ name }) => name.toLowerCase().includes(searchTerm));

  function selectService(service) {
    onClose();
    onSelect(service);
  }

  return (
    <Sheet title={t("orders.lines.allTitle")} onClose={onClose}>
      <SearchField
        placeholder={t("orders.lines.search")}
        value={searchText}
        onChange={setSearchText}
      />
      {matches.length === 0 && <NoMatchState />}
      <Column>
        {matches.map((service) => (
          <ListRow
            key={service.id}
            aria-selected={selectedIds.includes(service.id)}
            leading={<IconTile {...UNIT_TILES[service.unit]} />}
            title={service.name}
            subtitle={[
              formatUnitPrice(service.priceIdr, service.unit),
              t("services.hours", { count: service.turnaroundHours }),
            ].join(" · ")}
            trailing={
              <Icon
                name={selectedIds.includes(service.id) ? "checkmark-circle" : "add-circle-outline"}
                size={26}
                tone="primary"
              />
            }
            onPress={() => selectService(service)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
