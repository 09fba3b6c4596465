import fc from 'fast-check';
import {catalogue} from '../../data/catalogue';
import models from '../../functions/Helpers/headlineVocabulary/models.json';
import {
  EVERYDAY_NAMES,
  OTHER_SENSES,
} from '../../functions/Helpers/headlineVocabulary/names';
import {itemsOf} from '../../functions/Helpers/headlineWordsHelper';
import {
  monogramOf,
  searchBrands,
  withLetterHeadings,
} from '../../lib/Helpers/brandSearchHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';
import countries from '../../locales/en/countries.json';
import {BRAND_CATEGORIES} from '../../types/catalogue';

const {brands} = catalogue;
const namesOf = brand => [brand.name, ...brand.aliases];
const repeated = values =>
  values.filter((value, at) => values.indexOf(value) !== at);
const found = text => searchBrands(brands, text).map(({id}) => id);

describe('the directory', () => {
  test('has hundreds of brands, across every category', () => {
    expect(brands.length).toBeGreaterThanOrEqual(300);
    expect(new Set(brands.map(({category}) => category))).toEqual(
      new Set(BRAND_CATEGORIES),
    );
  });

  test('gives no id, name, alias or sentence to two brands', () => {
    const keysOf = brand => [
      ...new Set(namesOf(brand).map(name => wordsOf(name).join(''))),
    ];
    expect(repeated(brands.map(({id}) => id))).toEqual([]);
    expect(repeated(brands.flatMap(keysOf))).toEqual([]);
    expect(
      repeated(brands.flatMap(({heritage}) => heritage.split(/(?<=\w\w)\. /))),
    ).toEqual([]);
  });

  test('gives each brand a named country, a text and no impossible year', () => {
    const faulty = brands.filter(
      ({country, heritage, founded = 1900}) =>
        !countries[country] ||
        heritage.length < 60 ||
        founded < 1700 ||
        founded > new Date().getFullYear(),
    );
    expect(faulty).toEqual([]);
  });

  test('fills under half of the one document that holds it', () => {
    expect(Buffer.byteLength(JSON.stringify(catalogue))).toBeLessThan(500_000);
  });

  test('has every brand and name that the headline vocabulary speaks of', () => {
    const ids = brands.map(({id}) => id);
    const names = brands.flatMap(namesOf);
    const marked = [...itemsOf(EVERYDAY_NAMES), ...Object.keys(OTHER_SENSES)];
    expect(Object.keys(models).filter(id => !ids.includes(id))).toEqual([]);
    expect(marked.filter(name => !names.includes(name))).toEqual([]);
  });

  test('runs from A to Z under one heading a letter', () => {
    const letters = withLetterHeadings(brands).filter(
      row => typeof row === 'string',
    );
    expect(letters.join('')).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  });
});

describe('brand search', () => {
  test.each([
    ['hermes', 'hermes'],
    ['GLASHÜTTE', 'glashutte-original'],
    ['jlc', 'jaeger-lecoultre'],
    ['g shock', 'casio'],
    ['arnold and son', 'arnold-son'],
    ['and', 'andersen-geneve'],
    ['seiko', 'seiko'],
    ['ward', 'christopher-ward'],
  ])('puts first for "%s" %s', (text, id) => {
    expect(found(text)[0]).toBe(id);
  });

  test('finds any brand by any start of its name, once', () => {
    fc.assert(
      fc.property(fc.constantFrom(...brands), fc.nat(30), (brand, length) => {
        const ids = found(brand.name.slice(0, length));
        expect(ids.filter(id => id === brand.id)).toHaveLength(1);
      }),
    );
  });
});

test('a monogram is two initials, or the start of a single name', () => {
  expect(['Audemars Piguet', 'Omega', 'Jacob & Co.'].map(monogramOf)).toEqual([
    'AP',
    'Om',
    'Ja',
  ]);
});
