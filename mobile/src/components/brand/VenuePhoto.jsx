import { YStack } from "@tamagui/stacks";
import { RemoteImage } from "../base/RemoteImage";
import { VenueIllustration } from "./VenueIllustration";

/** The photo of `venue` over its illustration. Other props size and round its YStack. */
export function VenuePhoto({ venue, isThumbnail, children, ...stackProps }) {
  return (
    <YStack overflow="hidden" {...stackProps}>
      <VenueIllustration seed={venue.id} kind={venue.kind} />
      <RemoteImage imageUrl={venue.photoUrl} isThumbnail={isThumbnail} isPublic />
      {children}
    </YStack>
  );
}
