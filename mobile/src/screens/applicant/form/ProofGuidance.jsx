import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import ScanText from "lucide-react-native/icons/scan-text";
import { ContentCard } from "../../../components/base/ContentCard";
import { IconLine } from "../../shared/IconLine";

const GUIDANCE_ROWS = [
  {
    icon: ScanText,
    text: "The reviewer needs your name, your employer and a recent date. A screenshot of a PDF is fine."
  },
  { icon: EyeOff, text: "Cover your CPR number and your pay. We never store what's underneath." },
  { icon: Lock, text: "Only reviewers see it, and it's deleted when you're approved." }
];

export function ProofGuidance() {
  return (
    <ContentCard>
      {GUIDANCE_ROWS.map(({ icon, text }) => (
        <IconLine key={text} icon={icon} variant="caption">
          {text}
        </IconLine>
      ))}
    </ContentCard>
  );
}
