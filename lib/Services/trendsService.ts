import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Quote} from '../../types/prices';
import {fetchSummaries} from '../Apis/prices';
import {quoteOf} from '../Helpers/quoteHelper';
import {useCatalogue} from './catalogueService';
import {keptOffline} from './offlineCopyService';
import {useRateHistory} from './ratesService';
import {useFirebase, useRuntime} from './runtimeService';
import {useCurrency} from './settingsService';

interface Loading {
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Several queries as one, for data that is worked out from them all. */
export function joinQueries<Data>(data: Data | undefined, parts: Loading[]) {
  return {
    data,
    error: parts.find(part => part.error)?.error,
    isFetching: parts.some(part => part.isFetching),
    refetch: () => Promise.all(parts.map(part => part.refetch())),
  };
}

/** By reference id: every tracked reference, and any other that still has prices. */
export function useQuotes() {
  const {db} = useFirebase();
  const {locale} = useRuntime().region;
  const catalogue = useCatalogue();
  const rates = useRateHistory(useCurrency());
  const summaries = useQuery({
    queryKey: ['prices', 'summaries'],
    queryFn: () => fetchSummaries(db),
    ...keptOffline,
  });
  // Without rates the prices still show, in dollars.
  const isAwaitingRates = rates.isPending && rates.errorUpdateCount === 0;
  const checkedAt = Math.max(summaries.dataUpdatedAt, summaries.errorUpdatedAt);

  const quotes = useMemo(() => {
    if (!catalogue.data || !summaries.data || isAwaitingRates) {
      return undefined;
    }
    const view = {
      rates: rates.data ?? null,
      locale,
      // Each refresh ages the figures, even when it brings nothing new.
      now: Math.max(Date.now(), checkedAt),
    };
    const byId = new Map<string, Quote>();
    for (const reference of catalogue.data.references) {
      const summary = summaries.data[reference.id];
      const brand = catalogue.data.brandById.get(reference.brandId);
      if (brand && (reference.tracked || summary)) {
        byId.set(reference.id, quoteOf(reference, brand.name, summary, view));
      }
    }
    return byId;
  }, [
    catalogue.data,
    summaries.data,
    rates.data,
    isAwaitingRates,
    locale,
    checkedAt,
  ]);

  return joinQueries(quotes, [catalogue, summaries, rates]);
}
