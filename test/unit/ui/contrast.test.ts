import { darkTheme, lightTheme, type ThemeColors } from '@/constants/theme';

type ColorPair = [foreground: keyof ThemeColors, background: keyof ThemeColors];

const TONES = ['accent', 'info', 'success', 'warning', 'danger'] as const;
const SURFACES = ['canvas', 'card', 'chip', ...TONES.map((tone) => `${tone}Soft` as const)] as const;
const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface): ColorPair[] => [
    ['text', surface],
    ['textMuted', surface],
  ]),
  ...TONES.flatMap((tone): ColorPair[] => [
    [tone, 'canvas'],
    [tone, 'card'],
    [tone, `${tone}Soft`],
    ['onAccent', tone],
  ]),
];

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps text at a contrast of 4.5:1 in the %s theme', (_name, { colors }) => {
  expect(TEXT_PAIRS.filter((pair) => calculateContrast(pair.map((token) => colors[token])) < 4.5)).toEqual(
    [],
  );
});
