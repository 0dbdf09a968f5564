import { findExceededTagLimit, mergeTagInput } from '../tags';

const TEN_TAGS = [...'abcdefghij'];

describe('mergeTagInput', () => {
  it.each([
    ['trims the pending tag', '  left   hander ', ['tempo', 'left hander']],
    ['splits at commas', 'nerves, lesson，flèche,', ['tempo', 'nerves', 'lesson', 'flèche']],
    ['keeps the first spelling of a duplicate', 'TEMPO', ['tempo']],
    ['ignores blank text', ' , ', ['tempo']],
  ])('%s', (_description, pendingText, expectedTags) => {
    expect(mergeTagInput({ confirmedTags: ['tempo'], pendingText })).toEqual(expectedTags);
  });
});

describe('findExceededTagLimit', () => {
  it.each([
    ['a tag of 20 characters', [], ` ${'x'.repeat(20)} `, null],
    ['a tag of 21 characters', [], 'x'.repeat(21), 'length'],
    ['ten tags and a duplicate', TEN_TAGS, 'A', null],
    ['an eleventh tag', TEN_TAGS, 'k', 'count'],
  ])('checks %s', (_description, confirmedTags, pendingText, expectedLimit) => {
    expect(findExceededTagLimit({ confirmedTags, pendingText })).toBe(expectedLimit);
  });
});
