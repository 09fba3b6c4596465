import {screen} from '@testing-library/react-native';
import {ReferenceRow} from '../../components/Common/ReferenceRow';
import {HistoryCard} from '../../components/Trends/HistoryCard';
import {QuoteHeading} from '../../components/Trends/QuoteHeading';
import {SampleSection} from '../../components/Trends/SampleSection';
import {packPoints} from '../../lib/Helpers/pricePackHelper';
import {memberKey} from '../../lib/Services/queryService';
import {euroHistory, FIRST_DAY, point, quoteFrom} from '../support/prices';
import {renderPart} from '../support/render';

function renderHistory(history, currency) {
  const quote = quoteFrom(history);
  return renderPart(<HistoryCard quote={quote} />, {
    runtime: {region: {locale: 'en-US', currency}},
    cache: [
      [
        memberKey(null, 'priceHistory', quote.reference.id),
        [packPoints(history)],
      ],
    ],
  });
}

const expectTexts = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

test('the heading says what its figure is, and names a short span', async () => {
  await renderPart(
    <QuoteHeading quote={quoteFrom([point(0, 10000), point(4, 9500)])} />,
  );
  expectTexts(
    '$9,500',
    '−$500 (−5.0%)',
    'in 4 days',
    'Median asking price, 23 listings, 3 sources, 6 Jan 2025',
  );
});

test('a row marks thin, stale and approximate figures, and shows no unknown change as zero', async () => {
  const quote = quoteFrom([point(0, 10000, {sampleCount: 6})], {
    rates: euroHistory({0: 1.25}),
    daysLater: 9,
  });
  await renderPart(<ReferenceRow quote={quote} onPress={jest.fn()} />);
  expectTexts(
    '€8,000',
    'approx.',
    'Few listings',
    'As of 2 Jan 2025',
    'No trend yet',
  );
  expect(screen.queryByText(/%/)).toBeNull();
});

test('one point is not enough for a chart', async () => {
  await renderHistory([point(0, 100)], 'USD');
  expectTexts('Not enough data yet');
});

test('fault 21: with no rates the chart is drawn in dollars, labelled so', async () => {
  await renderHistory([point(0, 100), point(1, 110)], 'CHF');
  expectTexts(/Shown in USD, as CHF rates are missing/);
  expect(
    screen.getByLabelText(
      /Change: \+10.0%. Low: \$100 on 2 Jan 2025. High: \$110/,
    ),
  ).toBeOnTheScreen();
});

test('the sample shows its spread, what was left out, and why a night has no price', async () => {
  const check = {
    day: FIRST_DAY + 1,
    outcome: 'tooFew',
    kept: 3,
    leftOut: {part: 4, auction: 1},
  };
  const quote = quoteFrom([point(0, 10000)], {rates: euroHistory({0: 1.25})});
  await renderPart(<SampleSection quote={{...quote, check}} />);
  expectTexts(
    '€6,400',
    '€9,600',
    '€7,200–€8,800',
    /^5 listings left out/,
    'Running bids',
    /it takes 5 listings, and we found 3/,
  );
});
