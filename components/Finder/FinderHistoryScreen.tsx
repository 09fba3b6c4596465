import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {useFinderHistory} from '../../lib/Services/finderService';
import {useMember} from '../../lib/Services/sessionService';
import type {ScreenProps} from '../../types/navigation';
import {Divider} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {ListFooter} from '../Common/ListFooter';
import {LoadState} from '../Common/LoadState';
import {SignInPrompt} from '../Common/SignInPrompt';
import {FinderHistoryRow} from './FinderHistoryRow';

interface FinderHistoryProps
  extends Pick<ScreenProps<'FinderHistory'>, 'navigation'> {
  uid: string;
}

const FinderHistory = ({uid, navigation}: FinderHistoryProps) => {
  const {t} = useTranslation('finder');
  const history = useFinderHistory(uid);

  if (!history.data) {
    return <LoadState query={history} />;
  }
  if (history.data.length === 0) {
    return (
      <EmptyState
        icon={faClockRotateLeft}
        title={t('history.emptyTitle')}
        hint={t('history.emptyHint')}
        action={{
          label: t('history.start'),
          onPress: () => navigation.popTo('Finder'),
        }}
      />
    );
  }
  return (
    <FlashList
      data={history.data}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <FinderHistoryRow
          query={item}
          onPress={() =>
            navigation.navigate('FinderResult', {queryId: item.id})
          }
        />
      )}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={() =>
        history.hasNextPage &&
        !history.isFetching &&
        !history.isError &&
        history.fetchNextPage()
      }
      ListFooterComponent={<ListFooter query={history} />}
    />
  );
};

export const FinderHistoryScreen = ({
  navigation,
}: ScreenProps<'FinderHistory'>) => {
  const member = useMember();
  return member ? (
    <FinderHistory uid={member.uid} navigation={navigation} />
  ) : (
    <SignInPrompt />
  );
};
