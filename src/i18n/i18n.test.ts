import { resolveDeviceLanguage } from './language';
import { en } from './locales/en/dictionary';
import { nb } from './locales/nb/dictionary';

function getPlaceholdersByKey(dictionary) {
  return Object.fromEntries(
    Object.entries(dictionary).flatMap(([section, texts]) =>
      Object.entries(texts).map(([key, text]) => [
        `${section}.${key}`,
        text.match(/{{.+?}}/g)?.sort() ?? [],
      ]),
    ),
  );
}

test('Bokmål has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(nb)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  ['nb', 'nb'],
  ['nn', 'nb'],
  ['pl', 'en'],
  [null, 'en'],
])('the device language %s selects %s', (languageCode, expected) => {
  expect(resolveDeviceLanguage(languageCode)).toBe(expected);
});
