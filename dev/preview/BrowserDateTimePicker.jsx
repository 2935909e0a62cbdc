const INPUT_STYLE = {
  padding: 14,
  border: "2px solid #857A96",
  borderRadius: 14,
  font: "20px Figtree_400Regular"
};

export function BrowserDateTimePicker({ label, mode, value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      aria-label={`${label} picker`}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={INPUT_STYLE}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
