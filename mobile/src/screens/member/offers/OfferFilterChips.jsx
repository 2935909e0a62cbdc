import { CUISINES, NEIGHBOURHOODS } from "@fyraften/domain";
import Heart from "lucide-react-native/icons/heart";
import { ChipRow } from "../../../components/base/ChipRow";
import { FilterChip } from "../../../components/base/FilterChip";
import { useOfferFilters } from "../../../state/catalog/useOfferFilters";
import { LaterChip } from "./LaterChip";
import { MultiSelectChip } from "./MultiSelectChip";

/** The filters that the list and the map share, in a ChipRow. `children` are further chips. */
export function OfferFilterChips({ children }) {
  const { filters, updateFilters } = useOfferFilters();

  return (
    <ChipRow>
      <FilterChip
        label="Now"
        isSelected={filters.isNowOnly}
        onPress={() => updateFilters({ isNowOnly: !filters.isNowOnly, laterAt: null })}
      />
      <MultiSelectChip
        title="Neighbourhood"
        options={NEIGHBOURHOODS}
        value={filters.neighbourhoods}
        onChange={(neighbourhoods) => updateFilters({ neighbourhoods })}
      />
      <MultiSelectChip
        title="Cuisine"
        options={CUISINES}
        value={filters.cuisines}
        onChange={(cuisines) => updateFilters({ cuisines })}
      />
      <LaterChip />
      <FilterChip
        label="Favourites"
        icon={filters.isFavouritesOnly ? undefined : Heart}
        isSelected={filters.isFavouritesOnly}
        onPress={() => updateFilters({ isFavouritesOnly: !filters.isFavouritesOnly })}
      />
      {children}
    </ChipRow>
  );
}
