import identity from 'lodash/identity';

import {filterByQuery} from '../../../src/utils/search';

const NAMES = [
  'Festival de Montréal',
  'İstanbul Regional',
  'Harbor City Regional',
];

describe('filterByQuery', () => {
  it.each([
    ['MONTREAL', ['Festival de Montréal']],
    ['istanbul', ['İstanbul Regional']],
    ['hárbor', ['Harbor City Regional']],
    [' regional  harbor ', ['Harbor City Regional']],
    ['.*', []],
    [' ', NAMES],
  ])('matches %j with %j', (query, expectedNames) => {
    expect(filterByQuery(NAMES, query, identity)).toEqual(expectedNames);
  });
});
