export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  chip: 12,
  control: 14,
  card: 18,
  hero: 22,
  round: 999,
} as const;

/** The widest that a hauler's screen grows on a tablet or in a desktop browser. */
export const columnWidth = 600;

/** Sizes that differ between a gloved thumb and a mouse. */
export const metrics = {
  phone: {
    control: 56,
    target: 48,
    controlRadius: 14,
    fieldText: 16,
    bigFieldText: 22,
  },
  desk: {
    control: 44,
    target: 38,
    controlRadius: 12,
    fieldText: 14,
    bigFieldText: 16,
  },
};

export type DensityName = keyof typeof metrics;
export type Metrics = (typeof metrics)[DensityName];
