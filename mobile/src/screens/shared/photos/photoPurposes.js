import FileText from "lucide-react-native/icons/file-text";
import Store from "lucide-react-native/icons/store";
import UserRound from "lucide-react-native/icons/user-round";

/** How a photo of each purpose is named, framed and taken. */
export const PHOTO_PURPOSES = {
  member_photo: {
    noun: "photo",
    icon: UserRound,
    aspectRatio: 1,
    facing: "front",
    cameraTitle: "Your photo",
    guidance: "Face the light, so staff recognise you."
  },
  proof: {
    noun: "proof",
    icon: FileText,
    aspectRatio: 3 / 4,
    facing: "back",
    cameraTitle: "Your proof",
    guidance: "A recent payslip or employer letter, flat and with all four corners in view."
  },
  venue_photo: {
    noun: "photo",
    icon: Store,
    aspectRatio: 16 / 9,
    facing: "back",
    cameraTitle: "Your venue",
    guidance: "The room, the bar or a signature dish works well."
  }
};
