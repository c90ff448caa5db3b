import fixture from '../../../test/fixtures/name-search.json';
import {filterByName, normalizeSearchText} from './nameSearch';

test.each(fixture.searchTexts)(
  'normalizes $name as the server does',
  ({name, expected}) => {
    expect(normalizeSearchText(name)).toBe(expected);
  },
);

test.each(fixture.matches)(
  'matches $query against $name as the server does: $expected',
  ({name, query, expected}) => {
    expect(filterByName([{name}], query)).toHaveLength(expected ? 1 : 0);
  },
);
