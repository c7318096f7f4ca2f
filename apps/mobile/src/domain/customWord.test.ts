import { suggestKana } from './customWord';

test.each([
  ['Sakura', ['さくら', 'サクラ']],
  ['ko-hi-', ['こーひー', 'コーヒー']],
  ['sak', []],
  ['さくら', []],
  ['', []],
])('%j suggests %j', (text, expected) => {
  expect(suggestKana(text)).toEqual(expected);
});
