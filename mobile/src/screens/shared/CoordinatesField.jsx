import { formatCoordinates, isInsideCity, parseCoordinates } from "@fyraften/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { FormField } from "../../components/forms/FormField";
import { TextField } from "../../components/forms/TextField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";

const TYPING_PAUSE_MS = 1200;

/** Shows the position `value` as text. `onChange` gets null unless the text is inside the city. */
export function CoordinatesField({ value, onChange, isInvalid }) {
  const [typedText, setTypedText] = useState(null);
  const text = isTextOfPosition(typedText, value) ? typedText : formatPosition(value);
  const hasPaused = useDebouncedValue(text, TYPING_PAUSE_MS) === text;
  const errorMessage = hasPaused ? getErrorMessage(text) : undefined;

  function handleChangeText(newText) {
    setTypedText(newText);
    onChange(parseCityPosition(newText));
  }

  return (
    <FormField errorMessage={errorMessage}>
      <TextField
        label="Coordinates"
        icon={MapPin}
        value={text}
        placeholder="Or paste coordinates"
        isInvalid={isInvalid || Boolean(errorMessage)}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={handleChangeText}
      />
    </FormField>
  );
}

function parseCityPosition(text) {
  const position = parseCoordinates(text);
  return position && isInsideCity(position) ? position : null;
}

function formatPosition(position) {
  return position ? formatCoordinates(position) : "";
}

// Typed text stays as typed until the position is set in another way.
function isTextOfPosition(text, position) {
  return text !== null && formatPosition(parseCityPosition(text)) === formatPosition(position);
}

function getErrorMessage(text) {
  if (text.trim() === "" || parseCityPosition(text)) return undefined;
  return parseCoordinates(text)
    ? "Those coordinates are outside Copenhagen."
    : "Write coordinates like 55.6761, 12.5683.";
}
