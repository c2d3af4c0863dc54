export const units = {
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  seconds: '{{value}} sec',
  minutes: '{{value}} min',
  hours: '{{value}} hr',
} as const;
