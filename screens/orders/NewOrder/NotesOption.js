import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import NotesSheet from "./NotesSheet.js";

export default function NotesOption({ notes: { pieceCount, fragrance, note, photos }, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const summaryParts = [
    pieceCount && t("orders.notes.pieces", { count: pieceCount }),
    fragrance,
    photos.length > 0 && t("orders.photos.count", { count: photos.length }),
    note,
  ];

  return (
    <>
      <ListRow
        leading={<IconTile icon="camera-outline" tone="violet" />}
        title={t("orders.notes.title")}
        subtitle={summaryParts.filter(Boolean).join(" · ") || t("orders.notes.unset")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NotesSheet
          notes={{ pieceCount, fragrance, note, photos }}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
