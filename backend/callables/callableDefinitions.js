import { applicationCallables } from "./applicationCallables.js";
import { authCallables } from "./authCallables.js";
import { clubCallables } from "./clubCallables.js";
import { eventCallables } from "./eventCallables.js";
import { friendshipCallables } from "./friendshipCallables.js";
import { imageCallables } from "./imageCallables.js";
import { memberCallables } from "./memberCallables.js";
import { offerCallables } from "./offerCallables.js";
import { privacyCallables } from "./privacyCallables.js";
import { profileCallables } from "./profileCallables.js";
import { redemptionCallables } from "./redemptionCallables.js";
import { reportCallables } from "./reportCallables.js";
import { venueCallables } from "./venueCallables.js";

export const CALLABLE_DEFINITIONS = {
  ...authCallables,
  ...imageCallables,
  ...applicationCallables,
  ...memberCallables,
  ...profileCallables,
  ...venueCallables,
  ...offerCallables,
  ...redemptionCallables,
  ...reportCallables,
  ...eventCallables,
  ...friendshipCallables,
  ...clubCallables,
  ...privacyCallables
};
