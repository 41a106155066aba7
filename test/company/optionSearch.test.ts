import { COUNTRY_OPTIONS } from '@/constants/companyOptions';
import { filterOptions } from '@/lib/searchText';

test.each([
  [' GERM', 'DE'],
  ['osterreich', 'AT'],
  ['uk', 'GB'],
  ['usa', 'US'],
  ['niger', 'NE'],
])('the country search for %j lists %s first', (query, expectedCode) => {
  expect(filterOptions(COUNTRY_OPTIONS, query)[0].value).toBe(expectedCode);
});
