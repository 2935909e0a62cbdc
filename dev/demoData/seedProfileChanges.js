import { uploadTestImage } from "../fixtures/imageFixtures.js";
import { createProfileChange } from "../fixtures/profileFixtures.js";
import { DEMO_MEMBERS } from "./demoMembers.js";
import { drawPortrait } from "./drawPortrait.js";

const NEW_NAME_INDEX = 13;
const NEW_PHOTO_INDEX = 9;

export async function seedProfileChanges({ backend, members }) {
  const { fullName, traits } = DEMO_MEMBERS[NEW_PHOTO_INDEX];
  const photoUrl = await uploadTestImage(backend, members[NEW_PHOTO_INDEX], {
    purpose: "member_photo",
    buffer: await drawPortrait(fullName, { ...traits, hairStyle: "bun", hasGlasses: true })
  });
  await createProfileChange(backend, members[NEW_PHOTO_INDEX], { photoUrl });
  await createProfileChange(backend, members[NEW_NAME_INDEX], { fullName: "Clara Winther Bach" });
}
