import { toast } from "@tamagui/toast";
import Heart from "lucide-react-native/icons/heart";
import { IconButton } from "../../../components/base/IconButton";
import { MAX_FAVOURITE_COUNT } from "../../../state/catalog/createFavouriteStore";
import { useFavourite } from "../../../state/catalog/useFavourite";
import { useServices } from "../../../state/ServicesContext";

export function FavouriteButton({ venue, variant }) {
  const { haptics } = useServices();
  const { isFavourite, toggleFavourite } = useFavourite(venue.id);

  function handlePress() {
    if (toggleFavourite()) haptics.playSelection();
    else toast(`You can keep ${MAX_FAVOURITE_COUNT} favourites. Remove one to add this.`);
  }

  return (
    <IconButton
      icon={Heart}
      label={`Favourite ${venue.name}`}
      role="checkbox"
      aria-checked={isFavourite}
      variant={variant}
      color={isFavourite ? "onDanger" : "foreground"}
      fill={isFavourite ? "onDanger" : undefined}
      onPress={handlePress}
    />
  );
}
