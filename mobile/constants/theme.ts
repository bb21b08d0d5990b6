export type Tone = "amber" | "blue" | "green" | "red" | "violet" | "neutral";

const SHARED_COLORS = {
  header: "#0D1B2A",
  headerGradientStart: "#27507F",
  headerText: "#FFFFFF",
  headerMuted: "#B4C4D6",
  headerFill: "rgba(255, 255, 255, 0.11)",
  primary: "#F5A623",
  onPrimary: "#0D1B2A",
  scrim: "#08111C",
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: "#EEF3FA",
  card: "#FFFFFF",
  fill: "#E4ECF6",
  border: "#DDE6F1",
  fieldBorder: "#C8D8E8",
  text: "#0D1B2A",
  muted: "#566879",
  selected: "#1E3A5F",
  selectedSegment: "#FFFFFF",
  amber: "#8F5A00",
  amberTint: "#FFF3DC",
  blue: "#186A90",
  blueTint: "#E4F4FB",
  green: "#15764C",
  greenTint: "#E0F5EB",
  red: "#C22B2B",
  redTint: "#FDE9E9",
  violet: "#6C4FBB",
  violetTint: "#EDE9FE",
  neutral: "#566879",
  neutralTint: "#E4ECF6",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: "#08111C",
  card: "#13233A",
  fill: "#1B2F49",
  border: "#22364F",
  fieldBorder: "#2F4866",
  text: "#F2F6FB",
  muted: "#9DB0C4",
  selected: "#2D5A8E",
  selectedSegment: "#2D5A8E",
  amber: "#FFC15E",
  amberTint: "#3A2C12",
  blue: "#7CCBEF",
  blueTint: "#12344A",
  green: "#5AD39B",
  greenTint: "#11382A",
  red: "#FF8A8A",
  redTint: "#421C20",
  violet: "#B7A2F5",
  violetTint: "#2B2450",
  neutral: "#9DB0C4",
  neutralTint: "#1B2F49",
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const CHART_COLORS = {
  amber: "#F5A623",
  blue: "#4DADD9",
  green: "#22A36B",
  violet: "#7C5CBF",
  red: "#E53E3E",
  pink: "#E84393",
  teal: "#2BB5B0",
  gray: "#8798AA",
};

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_VARIANTS = {
  display: { fontSize: 38, lineHeight: 44, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.8 },
  heading: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.4 },
  title: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
};

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const RADII = { tile: 12, card: 14, sheet: 28 };
export const SIZES = { touchTarget: 44, button: 52, field: 54 };
export const ANIMATION_DURATION_MS = 300;
