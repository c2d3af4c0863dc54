const lightColors = {
  accent: '#BC4008',
  onAccent: '#FFFFFF',
  accentSoft: '#FFEFE5',
  /** Has a contrast of 2.84:1 on white: use it for shapes, never for text. */
  decoration: '#FF6B35',
  text: '#211F1C',
  textMuted: '#66615B',
  canvas: '#FFFBF7',
  card: '#FFFFFF',
  border: '#E7E2DC',
  /** Outlines inputs and unselected controls at 3:1. */
  controlBorder: '#968E85',
  chip: '#F1EDE8',
  info: '#2459D9',
  infoSoft: '#EAF0FF',
  success: '#007F5F',
  successSoft: '#E6F9EE',
  warning: '#855200',
  warningSoft: '#FFF3D6',
  danger: '#C81E1E',
  dangerSoft: '#FEEDEB',
  star: '#E09A00',
  backdrop: 'rgba(33, 31, 28, 0.55)',
  shadow: 'rgba(33, 31, 28, 0.16)',
};

export type ThemeColors = Record<keyof typeof lightColors, string>;

const darkColors: ThemeColors = {
  accent: '#FF9466',
  onAccent: '#2A1002',
  accentSoft: '#3D2317',
  decoration: '#FF6B35',
  text: '#F5F0EA',
  textMuted: '#B5ADA4',
  canvas: '#171412',
  card: '#221E1B',
  border: '#3A342F',
  controlBorder: '#7A7169',
  chip: '#2E2925',
  info: '#8FB0FF',
  infoSoft: '#1C2846',
  success: '#5FD4AC',
  successSoft: '#143429',
  warning: '#F5C562',
  warningSoft: '#3A2D10',
  danger: '#FF8A80',
  dangerSoft: '#411E1B',
  star: '#F7B801',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

const lightMapColors = {
  land: '#ECEFE9',
  building: '#E3E6DF',
  park: '#D3E6CC',
  water: '#BFDFE9',
  road: '#FFFFFF',
  roadOutline: '#D9DDD4',
  highway: '#FCEFD2',
  label: '#5F655C',
  route: '#E65A2E',
};

export type MapColors = Record<keyof typeof lightMapColors, string>;

const darkMapColors: MapColors = {
  land: '#111411',
  building: '#171B17',
  park: '#14251A',
  water: '#112830',
  road: '#2B2F2A',
  roadOutline: '#0B0D0B',
  highway: '#403D31',
  label: '#A9B0A4',
  route: '#FF7A4D',
};

/** Colours of real objects, which are the same in both colour schemes. */
export const artworkColors = {
  ink: '#211F1C',
  tyre: '#2F2C29',
  graphite: '#57524C',
  tread: '#6F6961',
  steel: '#A9A39B',
  chrome: '#E4E0DA',
  white: '#FFFFFF',
  glass: '#BFDFE9',
  tintedGlass: '#3E5560',
  yellow: '#FFCD29',
  yellowShade: '#EBAE0B',
  green: '#0E9463',
  greenShade: '#08704B',
  orange: '#FF6B35',
  orangeShade: '#BC4008',
  red: '#DC2626',
  blue: '#2459D9',
  headlight: '#FFF1B8',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  largeButton: 58,
  input: 52,
  header: 64,
  /** Width of the centred column on tablets and desktop browsers. */
  contentMaxWidth: 600,
} as const;

/** Line heights are 1.33 to 1.5 times the font size, which clears Kannada and Devanagari conjuncts. */
export const typography = {
  display: { fontSize: 36, lineHeight: 48, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
} as const;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  mapColors: MapColors;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
}

const metrics = { spacing, radii, sizes, typography };

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  mapColors: lightMapColors,
  ...metrics,
};

export const darkTheme: Theme = { isDark: true, colors: darkColors, mapColors: darkMapColors, ...metrics };
