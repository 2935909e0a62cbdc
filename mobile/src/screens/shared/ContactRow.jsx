import { toast } from "@tamagui/toast";
import Mail from "lucide-react-native/icons/mail";
import { ListRow } from "../../components/base/ListRow";
import { useServices } from "../../state/ServicesContext";

export function ContactRow() {
  const { contactEmail, linking } = useServices();

  function composeMail() {
    linking.openUrl(`mailto:${contactEmail}`).catch(() => toast(`Write to ${contactEmail}`));
  }

  return (
    <ListRow icon={Mail} title="Contact the club" subtitle={contactEmail} onPress={composeMail} />
  );
}
