import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {LATEST_RATES_PATH, ratesSchema, type Money} from '../../types/money';
import {readDoc} from '../Apis/firestore';
import {fetchRateHistory} from '../Apis/prices';
import {areRatesStale, convert, formatMoney} from '../Helpers/moneyHelper';
import {HOUR} from '../Helpers/timeHelper';
import {keptOffline} from './offlineCopyService';
import {useFirebase, useRuntime} from './runtimeService';
import {useCurrency} from './settingsService';

export function useLatestRates() {
  const {db} = useFirebase();
  return useQuery({
    queryKey: ['rates', 'latest'],
    queryFn: () => readDoc(db, LATEST_RATES_PATH, ratesSchema),
    staleTime: HOUR,
    ...keptOffline,
  });
}

/** Each day's rate for one currency. Its data is null for dollars. */
export function useRateHistory(currency: string) {
  const {db} = useFirebase();
  return useQuery({
    queryKey: ['rates', currency],
    queryFn: () => fetchRateHistory(db, currency),
    staleTime: HOUR,
    ...keptOffline,
  });
}

/** Writes a price in the chosen currency at the latest rate. With no rate, it stays as it is. */
export function useShownPrice() {
  const {locale} = useRuntime().region;
  const currency = useCurrency();
  const rates = useLatestRates().data;
  return useCallback(
    (price: Money) => {
      const original = formatMoney(price, locale);
      const converted =
        rates &&
        price.currency !== currency &&
        convert(price, currency, rates.perUsd);
      return converted
        ? {
            text: formatMoney(converted, locale),
            original,
            isApproximate: areRatesStale(rates.asOf, Date.now()),
          }
        : {text: original, original: null, isApproximate: false};
    },
    [currency, locale, rates],
  );
}
