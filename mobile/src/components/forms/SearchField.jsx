import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { IconButton } from "../base/IconButton";
import { TextField } from "./TextField";

const FRAME_PROPS = { minHeight: 48, paddingRight: 0 };
const MAX_QUERY_LENGTH = 80;

export function SearchField({ placeholder, value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      label={placeholder}
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      frameProps={FRAME_PROPS}
      trailing={
        value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="bare"
            onPress={() => onChangeText("")}
          />
        )
      }
      {...fieldProps}
    />
  );
}
