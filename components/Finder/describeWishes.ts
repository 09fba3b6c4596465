import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {i18n} from '../../locales/i18n';
import {describeRange} from '../../locales/marketPhrases';
import type {FinderInput} from '../../types/finder';

/** Everything that was asked for but the free text, in one line. */
export function describeWishes(input: FinderInput, locale: string): string {
  const {budget, currency, caseSizeMm, gender, minWaterResistanceM} = input;
  return [
    describeRange(budget, amount => formatMoney({amount, currency}, locale)),
    ...input.complications.map(name => i18n.t(`finder:complications.${name}`)),
    ...(['dialColour', 'bracelet'] as const).map(name => {
      const chosen = input[name];
      return (
        chosen &&
        i18n.t(`market:chosen.${name}`, {
          value: i18n.t(`market:values.${chosen}`),
        })
      );
    }),
    describeRange(caseSizeMm, size => i18n.t('finder:units.size', {size})),
    minWaterResistanceM &&
      i18n.t('finder:units.leastDepth', {depth: minWaterResistanceM}),
    gender !== 'any' && i18n.t(`finder:genders.${gender}`),
  ]
    .filter(Boolean)
    .join(' · ');
}
