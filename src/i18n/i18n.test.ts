/** Loads the translations as on Hermes, which has no Intl.PluralRules. */
function loadWithoutPluralRules(): typeof import('./i18n').i18n {
  jest.resetModules();
  Reflect.deleteProperty(Intl, 'PluralRules');
  return jest.requireActual('./i18n').i18n;
}

const pluralRules = Intl.PluralRules;

afterEach(() => Reflect.set(Intl, 'PluralRules', pluralRules));

test.each([
  [0, '0 credits'],
  [1, '1 credit'],
  [2, '2 credits'],
])('pluralizes %i without native plural rules', (count, expected) => {
  expect(loadWithoutPluralRules().t('common.credits', {count})).toBe(expected);
});

test.each([
  [1, '1st in line'],
  [3, '3rd in line'],
  [11, '11th in line'],
  [22, '22nd in line'],
])(
  'writes the ordinal of %i without native plural rules',
  (count, expected) => {
    expect(
      loadWithoutPluralRules().t('browse.sheet.position', {
        count,
        ordinal: true,
      }),
    ).toBe(expected);
  },
);
