import fc from 'fast-check';
import {catalogue} from '../../data/catalogue';
import {createHeadlineTagger} from '../../functions/Helpers/headlineTagHelper';

const tag = createHeadlineTagger(catalogue);

describe('brands', () => {
  test.each([
    ['JLC or VC for a wedding?', ['jaeger-lecoultre', 'vacheron-constantin']],
    ['A week with a GS and an AP', ['grand-seiko', 'audemars-piguet']],
    ['my speedy on a new strap', ['omega']],
    ['BB58 after five years', ['tudor']],
    ['Grand Seiko shows a winter dial', ['grand-seiko']],
    ['Seiko vs Grand Seiko', ['seiko', 'grand-seiko']],
    ['Orient Star turns to the night sky', ['orient-star']],
    ['Three GShocks and two Rolexes', ['casio', 'rolex']],
    ['GLASHUTTE ORIGINAL’S DIAL WORKS', ['glashutte-original']],
    ['Arnold and Son meets F.P.Journe', ['arnold-son', 'f-p-journe']],
    ['Tudor goes in-house', ['tudor']],
    ['A Tudor Submariner from 1968', ['tudor']],
    ['Timex’s answer to the Nautilus', ['timex', 'patek-philippe']],
    ['Fears Brunswick in copper', ['fears']],
    ['Ball unveils a thinner case', ['ball']],
    ['Hands-On: The Wren Harrier', ['wren']],
    ['Sinn, Marathon and CWC compared', ['sinn', 'marathon', 'cwc']],
    ['Lewis Hamilton wears an IWC', ['iwc']],
    ['A Tiffany blue Nautilus', ['patek-philippe']],
    ['Nomos Orion in gold', ['nomos']],
  ])('are found in "%s"', (title, brandIds) => {
    expect(tag(title).brandIds).toEqual(brandIds);
  });

  test.each([
    'Omega-3 and a steady hand',
    'A Tudor house full of watches',
    'Henry and the Tudor succession',
    'Senior citizen finds a lost ring',
    'The zenith of enamel work',
    'Is it worth it or is it hype?',
    'The price tag on this watch',
    'Fears Grow Over Watch Tariffs',
    'Guess Which Watch He Wore',
    'Singer Ada Quill’s Watch Collection',
    'The Sector Dial Explained',
    'Shipping overseas to an explorer in Monaco',
    'A weekend at Daytona',
  ])('are not found in "%s"', title => {
    expect(tag(title).brandIds).toEqual([]);
  });

  test('every brand is found when a headline introduces its watch', () => {
    const missed = catalogue.brands.filter(
      ({id, name}) =>
        tag(`Introducing: The ${name} Quillon`).brandIds.join() !== id,
    );
    expect(missed.map(({name}) => name)).toEqual([]);
  });
});

describe('references', () => {
  test.each([
    ['126610LN, ten years on', ['rolex-126610ln']],
    ['Patek 5711 at auction', ['patek-philippe-5711-1a']],
    ['BB58 after five years', ['tudor-79030n']],
    ['Grand Seiko Snowflake review', ['grand-seiko-sbga211']],
    ['Rolex Submariner Date “Starbucks”', ['rolex-126610lv']],
    ['Rolex Submariner Date 126618LB', []],
    ['Tudor Black Bay 58 GMT', []],
    ['Seiko Pepsi or a Rolex?', []],
    ['Batman returns', []],
    ['Rolex Submariner meets a panda', ['rolex-124060']],
  ])('in "%s" are %j', (title, referenceIds) => {
    expect(tag(title).referenceIds).toEqual(referenceIds);
  });

  test('are left out once they are no longer tracked', () => {
    const references = catalogue.references.map(reference => ({
      ...reference,
      tracked: false,
    }));
    expect(
      createHeadlineTagger({...catalogue, references})('Rolex 126610LN'),
    ).toEqual({
      brandIds: ['rolex'],
      referenceIds: [],
    });
  });

  test('every tracked one is found by its brand and number', () => {
    const missed = catalogue.references.filter(
      ({id, brandId, refNumber, tracked}) => {
        const {name} = catalogue.brands.find(brand => brand.id === brandId);
        return (
          tracked && !tag(`${name} ${refNumber}`).referenceIds.includes(id)
        );
      },
    );
    expect(missed).toEqual([]);
  });
});

test('no text around a plain name hides it', () => {
  const text = fc.string({unit: 'grapheme', maxLength: 40});
  fc.assert(
    fc.property(text, text, (before, after) => {
      expect(tag(`${before}: Breitling, ${after}`).brandIds).toContain(
        'breitling',
      );
    }),
  );
});
