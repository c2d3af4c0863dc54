it("selects each language's plural form without a built-in Intl.PluralRules, as on Hermes", async () => {
  Object.assign(Intl, { PluralRules: undefined });
  const { i18n } = await import('@/locales');
  const formatCounts = (language: string) =>
    [0, 1, 2].map((count) => i18n.getFixedT(language)('offer.secondsLeft', { count }));

  expect(formatCounts('en')).toEqual(['0 seconds left', '1 second left', '2 seconds left']);
  expect(formatCounts('hi')).toEqual(['0 सेकंड बचा', '1 सेकंड बचा', '2 सेकंड बचे']);
});
