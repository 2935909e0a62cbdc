import { toast } from "@tamagui/toast";
import { useState } from "react";
import * as v from "valibot";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { BoundField } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useImageUpload } from "../../../state/images/useImageUpload";
import { useCallable } from "../../../state/queries/useCallable";
import { useServices } from "../../../state/ServicesContext";
import { useVenue } from "../../../state/venues/useVenue";
import { FormScreenLayout } from "../FormScreenLayout";
import { FormSkeleton } from "../FormSkeleton";
import { PhotoField } from "../PhotoField";
import { VenueFallbackScreen } from "./VenueFallbackScreen";

const TITLE = "Photo";
const PURPOSE = "venue_photo";
const photoFormSchema = v.object({ photo: v.nullable(v.looseObject({})) });

export function VenuePhotoScreen({ route }) {
  const query = useVenue(route.params.venueId);
  if (!query.data) {
    return <VenueFallbackScreen title={TITLE} query={query} skeleton={<FormSkeleton />} />;
  }
  return <VenuePhotoForm venue={query.data} />;
}

function VenuePhotoForm({ venue }) {
  const [defaultValues] = useState({ photo: venue.photoUrl && { imageUrl: venue.photoUrl } });
  const { photos } = useServices();
  const uploadPhoto = useImageUpload();
  const setVenuePhoto = useCallable("setVenuePhoto");
  const form = useSchemaForm({ schema: photoFormSchema, defaultValues, onSubmit: savePhoto });

  async function savePhoto({ photo }) {
    const venueId = venue.id;
    const photoUrl = photo && (await uploadPhoto({ photo, purpose: PURPOSE, venueId }));
    await setVenuePhoto.mutateAsync({ venueId, photoUrl });
    await photos.deleteStoredPhotos();
    toast(photoUrl ? "Photo saved" : "Saved without a photo");
  }

  return (
    <FormScreenLayout form={form} title={TITLE} subtitle={venue.name} submitLabel="Save">
      <AppText color="foregroundMuted">Members see this on every offer.</AppText>
      <BoundField form={form} name="photo">
        {(controlProps) => (
          <>
            <PhotoField purpose={PURPOSE} {...controlProps} />
            {controlProps.value !== null && (
              <ActionButton
                label="Remove photo"
                variant="text"
                onPress={() => controlProps.onChange(null)}
              />
            )}
          </>
        )}
      </BoundField>
    </FormScreenLayout>
  );
}
