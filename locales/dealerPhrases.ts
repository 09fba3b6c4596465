import type {Distance} from '../lib/Helpers/distanceHelper';
import type {Opening} from '../lib/Helpers/openingHelper';
import type {Shop} from '../types/dealer';
import type {City} from '../types/place';
import {i18n} from './i18n';
import {countryName} from './phrases';

const joined = (...parts: string[]) =>
  [...new Set(parts)].filter(Boolean).join(', ');

export function describeDistance({value, unit}: Distance): string {
  return i18n.t(`dealers:units.${unit}`, {value});
}

export function describeOpening({isOpen, change}: Opening): string {
  if (!change) {
    return i18n.t('dealers:hours.always');
  }
  const {day, time} = change;
  const when = day ? `${i18n.t(`dealers:days.${day}`)} ${time}` : time;
  return i18n.t(isOpen ? 'dealers:hours.openUntil' : 'dealers:hours.opens', {
    when,
  });
}

export const whereIs = ({region, country}: City) =>
  joined(region, countryName(country));

export const shortAddressOf = ({address, town}: Shop) => joined(address, town);

export function fullAddressOf({address, postcode, city, country}: Shop) {
  const locality = address.includes(postcode)
    ? city
    : `${postcode} ${city}`.trim();
  return joined(...address.split(', '), locality, countryName(country));
}
