const MILE_COUNTRIES = ['US', 'GB', 'LR', 'MM', 'GG', 'IM', 'JE', 'GU', 'VI'];
const KM_PER = {km: 1, m: 0.001, mi: 1.609344, ft: 0.0003048};

export interface Distance {
  value: number;
  unit: keyof typeof KM_PER;
}

function unitFor(km: number, country: string): Distance['unit'] {
  if (MILE_COUNTRIES.includes(country)) {
    return km < 0.15 ? 'ft' : 'mi';
  }
  return km < 0.995 ? 'm' : 'km';
}

/** In the units of a country's road signs, and no finer than a pin is accurate. */
export function roundDistance(km: number, country: string): Distance {
  const unit = unitFor(km, country);
  const exact = km / KM_PER[unit];
  return unit === 'm' || unit === 'ft'
    ? {unit, value: Math.max(10, Math.round(exact / 10) * 10)}
    : {unit, value: Number(exact.toFixed(exact < 10 ? 1 : 0))};
}

/** The longest round distance that fits, for a map's scale. */
export function scaleWithin(
  mostKm: number,
  country: string,
): Distance & {km: number} {
  const unit = unitFor(mostKm, country);
  const most = mostKm / KM_PER[unit];
  const power = 10 ** Math.floor(Math.log10(most));
  const value = ([5, 2].find(step => step * power <= most) ?? 1) * power;
  return {unit, value, km: value * KM_PER[unit]};
}
