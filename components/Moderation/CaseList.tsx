import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReviewPost, useSetBan} from '../../lib/Services/moderationService';
import {useReportCases} from '../../lib/Services/reportsQueueService';
import {showFailure, showToast} from '../../lib/Services/toastService';
import type {ReportCase} from '../../types/moderation';
import type {Post} from '../../types/post';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {CaseCard} from './CaseCard';

interface CaseListProps {
  state: ReportCase['state'];
}

export const CaseList = ({state}: CaseListProps) => {
  const {t} = useTranslation('moderation');
  const cases = useReportCases(state);
  const review = useReviewPost();
  const ban = useSetBan();
  const [banning, setBanning] = useState<Post>();

  async function banAuthor({id, userId, author}: Post) {
    setBanning(undefined);
    await ban.mutateAsync({userId, isBanned: true});
    await review.mutateAsync({postId: id, verdict: 'hide'});
    showToast({text: t('done.ban', {handle: author.handle})});
  }

  if (!cases.data) {
    return <LoadState query={cases} />;
  }
  if (cases.data.length === 0) {
    return (
      <EmptyState
        icon={faCheck}
        title={t(`${state}.emptyTitle`)}
        hint={t(`${state}.emptyHint`)}
      />
    );
  }
  return (
    <>
      <FlashList
        data={cases.data}
        keyExtractor={reportCase => reportCase.id}
        // The key keeps a verdict in progress from passing to the next case in a reused row.
        renderItem={({item}) => (
          <CaseCard key={item.id} reportCase={item} onBan={setBanning} />
        )}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={cases.loadMore}
      />
      {banning && (
        <ConfirmSheet
          title={t('banTitle', {handle: banning.author.handle})}
          message={t('banHint')}
          confirmLabel={t('banConfirm')}
          onConfirm={() => banAuthor(banning).catch(showFailure)}
          onClose={() => setBanning(undefined)}
        />
      )}
    </>
  );
};
