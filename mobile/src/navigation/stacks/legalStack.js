import { LegalScreen } from "../../screens/account/LegalScreen";

export const LEGAL_STACK = { Legal: { component: LegalScreen } };
