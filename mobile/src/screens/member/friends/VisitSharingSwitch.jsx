import UsersRound from "lucide-react-native/icons/users-round";
import { SwitchRow } from "../../../components/base/SwitchRow";

export function VisitSharingSwitch({ isOn, ...switchProps }) {
  return (
    <SwitchRow
      icon={UsersRound}
      title="Share my visits with friends"
      subtitle={isOn ? "They see the venue and date." : "Your visits are private."}
      isOn={isOn}
      {...switchProps}
    />
  );
}
