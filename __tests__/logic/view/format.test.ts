import { languageFor } from '../../../src/locales';
import { formatClock, formatOffset } from '../../../src/locales/format';

test.each([
  [342, '+0.342 s'],
  [-2000, '−2.000 s'],
  [-0.2, '+0.000 s'],
])('an offset of %d ms reads %s', (ms, text) => expect(formatOffset(ms)).toBe(text));

test.each([
  [0, '0:00.0'],
  [59_999, '0:59.9'],
  [65_300, '1:05.3'],
  [3_725_000, '1:02:05.0'],
])('%d ms reads %s', (ms, text) => expect(formatClock(ms, true)).toBe(text));

test.each([
  [['fr', 'zh', 'en'], 'zh-Hans'],
  [['en', 'zh'], 'en'],
  [['fr'], 'en'],
])('a system that prefers %j gets %s', (codes, language) => {
  expect(languageFor(codes.map(languageCode => ({ languageCode })))).toBe(language);
});
