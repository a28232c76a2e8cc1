import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import SearchField from "../../components/SearchField.js";
import {
  createTextSearchTokens,
  matchesSearchWords,
  parseSearchWords,
} from "../../domain/search.js";

/** Returns the `matches` among `groups`, and the `searchField` and `categoryChips` that filter them. */
export function useServiceFilter(groups) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [selectedCategory, setSelectedCategory] = useState(null);
  const words = parseSearchWords(searchText);
  const categories = [...new Set(groups.map((group) => group.category))];
  // A search covers every category.
  const category =
    words.length === 0 && categories.includes(selectedCategory) ? selectedCategory : null;
  const categoryOptions = [
    { value: null, label: t("common.all") },
    ...categories.map((value) => ({ value, label: t(`services.categories.${value}`) })),
  ];

  function isMatch(group) {
    if (words.length === 0) return category === null || group.category === category;
    return group.services.some(({ name }) =>
      matchesSearchWords(createTextSearchTokens(name), words),
    );
  }

  function selectCategory(newCategory) {
    setSearchText("");
    setSelectedCategory(newCategory);
  }

  return {
    matches: groups.filter(isMatch),
    searchField: (
      <SearchField placeholder={t("services.search")} value={searchText} onChange={setSearchText} />
    ),
    categoryChips: categories.length > 1 && (
      <ChipGroup
        layout="scroll"
        options={categoryOptions}
        value={category}
        onChange={selectCategory}
      />
    ),
  };
}
