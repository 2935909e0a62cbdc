// Values only, with no imports. The tiles are drawn in these colours: redraw them after a change.

const light = {
  land: "#F6F1EA",
  water: "#BCDDE6",
  park: "#DCEDD6",
  wood: "#CFE5CA",
  meadow: "#E7EFDD",
  sand: "#F5E9CB",
  building: "#EAE2E0",
  street: "#FFFFFF",
  mainStreet: "#FFFFFF",
  mainStreetEdge: "#E0D6D6",
  rail: "#D3CAD6",
  station: "#857A96",
  label: "#5E5570",
  districtLabel: "#463D55",
  parkLabel: "#3F6644",
  waterLabel: "#2C5B6E",
  pin: "#7A6E90",
  onPin: "#FFFFFF",
  pinOutline: "#FFFFFF",
  tonightPinOutline: "#2A1740",
  position: "#2F6FE4",
  positionHalo: "#2F6FE433",
  positionOutline: "#FFFFFF",
  shadow: "#160E2240"
};

const dark = {
  land: "#1B1229",
  water: "#14304A",
  park: "#182D2C",
  wood: "#17332D",
  meadow: "#1A232B",
  sand: "#2E2733",
  building: "#251A37",
  street: "#33274A",
  mainStreet: "#43355B",
  mainStreetEdge: "#1B1229",
  rail: "#3B2E50",
  station: "#8B7FA0",
  label: "#B7ACC8",
  districtLabel: "#D9D2E4",
  parkLabel: "#8FBFA6",
  waterLabel: "#8DB8D8",
  pin: "#7A6E90",
  onPin: "#FFFFFF",
  pinOutline: "#160E22",
  tonightPinOutline: "#160E22",
  position: "#6FA3FF",
  positionHalo: "#6FA3FF40",
  positionOutline: "#FFFFFF",
  shadow: "#00000080"
};

export const MAP_PALETTES = { light, dark };
