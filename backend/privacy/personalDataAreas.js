import {
  eraseApplicationData,
  exportApplicationData
} from "../applications/applicationPersonalData.js";
import { eraseAuthData, exportAuthData } from "../auth/authPersonalData.js";
import { eraseAuditData, exportAuditData } from "../club/auditPersonalData.js";
import { eraseEventData, exportEventData } from "../events/eventPersonalData.js";
import {
  eraseFriendshipData,
  exportFriendshipData
} from "../friendships/friendshipPersonalData.js";
import { eraseImageData, exportImageData } from "../images/imagePersonalData.js";
import {
  eraseMemberReportData,
  exportMemberReportData
} from "../members/memberReportPersonalData.js";
import { eraseMailData, exportMailData } from "../notifications/mailPersonalData.js";
import { eraseProfileData, exportProfileData } from "../profiles/profilePersonalData.js";
import {
  eraseRedemptionData,
  exportRedemptionData
} from "../redemptions/redemptionPersonalData.js";
import { eraseVenueData, exportVenueData } from "../venues/venuePersonalData.js";
import { eraseAccountData, exportAccountData } from "./accountPersonalData.js";

/**
 * Every area that stores something about a person, in the order of erasure: what other members
 * can see comes first. Both functions take the dependencies plus `userId` and `now`.
 */
export const PERSONAL_DATA_AREAS = [
  { name: "friendships", exportData: exportFriendshipData, eraseData: eraseFriendshipData },
  { name: "events", exportData: exportEventData, eraseData: eraseEventData },
  { name: "venues", exportData: exportVenueData, eraseData: eraseVenueData },
  { name: "redemptions", exportData: exportRedemptionData, eraseData: eraseRedemptionData },
  { name: "applications", exportData: exportApplicationData, eraseData: eraseApplicationData },
  { name: "profileChanges", exportData: exportProfileData, eraseData: eraseProfileData },
  { name: "images", exportData: exportImageData, eraseData: eraseImageData },
  { name: "reports", exportData: exportMemberReportData, eraseData: eraseMemberReportData },
  { name: "auditLog", exportData: exportAuditData, eraseData: eraseAuditData },
  { name: "signIn", exportData: exportAuthData, eraseData: eraseAuthData },
  { name: "mail", exportData: exportMailData, eraseData: eraseMailData },
  { name: "account", exportData: exportAccountData, eraseData: eraseAccountData }
];
