import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberGate} from '../../lib/Services/gateService';
import {useMember} from '../../lib/Services/sessionService';
import {useQuotes} from '../../lib/Services/trendsService';
import {useWatchlist} from '../../lib/Services/watchlistService';
import {describeTarget} from '../../locales/pricePhrases';
import type {ScreenProps} from '../../types/navigation';
import {Button} from '../Common/Button';
import {RowGroup} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {ListRow} from '../Common/ListRow';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {HistoryCard} from './HistoryCard';
import {QuoteHeading} from './QuoteHeading';
import {RelatedSections} from './RelatedSections';
import {SampleSection} from './SampleSection';
import {TargetSheet} from './TargetSheet';
import {useWatchToggle} from './useWatchToggle';

export const ReferenceDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ReferenceDetail'>) => {
  const {t} = useTranslation('trends');
  const {referenceId} = route.params;
  const member = useMember();
  const withMember = useMemberGate();
  const toggleWatch = useWatchToggle();
  const quotes = useQuotes();
  const quote = quotes.data?.get(referenceId);
  const item = useWatchlist().data?.find(
    watched => watched.referenceId === referenceId,
  );
  const [isSettingTarget, setIsSettingTarget] = useState(false);
  const title = quote?.reference.refNumber;

  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);

  if (!quotes.data) {
    return <LoadState query={quotes} />;
  }
  if (!quote) {
    return (
      <EmptyState
        icon={faChartLine}
        title={t('detail.unknownTitle')}
        hint={t('detail.unknownHint')}
        action={{
          label: t('watchlist.browse'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Trends'}),
        }}
      />
    );
  }
  const query = `${quote.brandName} ${quote.reference.refNumber}`;
  return (
    <>
      <Page key={referenceId}>
        <QuoteHeading quote={quote} />
        <HistoryCard quote={quote} item={item} />
        <Button
          kind={item ? 'secondary' : 'primary'}
          icon={item ? faStar : faPlus}
          label={t(item ? 'watchlist.remove' : 'watchlist.add')}
          onPress={() => toggleWatch(quote, item)}
        />
        <RowGroup>
          <ListRow
            icon={faBell}
            title={t(item?.target ? 'target.title' : 'target.set')}
            hint={
              item?.target
                ? describeTarget(item.target, quote.locale)
                : undefined
            }
            onPress={() => withMember(() => setIsSettingTarget(true))}
          />
          <ListRow
            icon={faTags}
            title={t('detail.seeListings')}
            onPress={() =>
              navigation.popTo('Tabs', {screen: 'Market', params: {query}})
            }
          />
        </RowGroup>
        <SampleSection quote={quote} />
        <RelatedSections reference={quote.reference} />
      </Page>
      {isSettingTarget && member && (
        <TargetSheet
          uid={member.uid}
          quote={quote}
          item={item}
          onClose={() => setIsSettingTarget(false)}
        />
      )}
    </>
  );
};
