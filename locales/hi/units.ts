export const units = {
  metres: '{{value}} मीटर',
  kilometres: '{{value}} किमी',
  seconds: '{{value}} सेकंड',
  minutes: '{{value}} मिनट',
  hours: '{{value}} घं.',
};
