const day = {
  page: "#FFF8F3",
  card: "#FFFFFF",
  well: "#FFF0E4",
  line: "#F3DFD0",
  edge: "#A58876",
  ink: "#26150C",
  soft: "#6F5344",
  link: "#A23E17",
  tint: "#FFE4D6",

  brand: "#FF9470",
  brandHover: "#FFA586",
  /** The end of the gradient that starts at `brand`. */
  brandGradientEnd: "#FFB48A",
  onBrand: "#26150C",
  /** White in both themes: the button on the coral hero, a marker's ring. */
  milk: "#FFFFFF",
  idle: "#1F1713",
  onIdle: "#FFF3EA",

  ok: "#146C3A",
  okFill: "#E6F6EB",
  warn: "#7A4B00",
  warnFill: "#FFF1CF",
  danger: "#B3211A",
  dangerFill: "#FDE9E7",
  info: "#1F4FB8",
  infoFill: "#EAF1FF",
  /** The solid red banner and the destructive button. */
  alarm: "#B3211A",
  onAlarm: "#FFFFFF",

  scrim: "#17110E99",
  shadow: "#A23E1714",
  shadowDeep: "#26150C33",

  /** One colour for each ticket in the tanker, repeating. */
  segments: ["#F2764B", "#FF9470", "#FFBE55", "#D9A07E", "#E0603A", "#FFD68F"],

  mapLand: "#F7F0E4",
  mapBorder: "#D9C6B0",
  mapLabel: "#6F5344",
};

export type Palette = typeof day;

const night: Palette = {
  ...day,
  page: "#17110E",
  card: "#241B16",
  well: "#30241D",
  line: "#3B2D25",
  edge: "#8A7062",
  ink: "#FFF3EA",
  soft: "#C9B2A3",
  link: "#FFA98A",
  tint: "#472718",
  idle: "#30241D",

  ok: "#7FDCA0",
  okFill: "#14301F",
  warn: "#FFD27A",
  warnFill: "#3A2A08",
  danger: "#FF9F97",
  dangerFill: "#431613",
  info: "#A5C2FF",
  infoFill: "#172546",

  scrim: "#000000B3",
  shadow: "#00000033",
  shadowDeep: "#00000099",

  mapLand: "#1E1713",
  mapBorder: "#4A392E",
  mapLabel: "#C9B2A3",
};

export const palette = { day, night };

export type ThemeName = keyof typeof palette;
export type ColorName = Exclude<keyof Palette, "segments">;

/** The text colour and the fill of each kind of status. */
export const tones = {
  neutral: { ink: "soft", fill: "well" },
  brand: { ink: "link", fill: "tint" },
  ok: { ink: "ok", fill: "okFill" },
  warn: { ink: "warn", fill: "warnFill" },
  danger: { ink: "danger", fill: "dangerFill" },
  info: { ink: "info", fill: "infoFill" },
  alarm: { ink: "onAlarm", fill: "alarm" },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;

/** The colour of the nth ticket on a load. */
export function segmentColor(colors: Palette, index: number): string {
  return colors.segments[index % colors.segments.length] ?? colors.brand;
}
