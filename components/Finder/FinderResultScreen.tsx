import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import {useTranslation} from 'react-i18next';
import {useAskFinder, useFinderQuery} from '../../lib/Services/finderService';
import {useMember} from '../../lib/Services/sessionService';
import {describeFailure} from '../../locales/phrases';
import type {ScreenProps} from '../../types/navigation';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {SignInPrompt} from '../Common/SignInPrompt';
import {FinderWaiting} from './FinderWaiting';
import {Recommendations} from './Recommendations';

interface FinderResultProps {
  uid: string;
  queryId: string;
  onStartOver(): void;
}

const FinderResult = ({uid, queryId, onStartOver}: FinderResultProps) => {
  const {t} = useTranslation(['finder', 'common']);
  const query = useFinderQuery(uid, queryId);
  const retry = useAskFinder(uid, queryId);
  const found = query.data;

  if (retry.isPending) {
    return <FinderWaiting />;
  }
  if (found === undefined || (query.isError && found?.status !== 'done')) {
    return <LoadState query={query} />;
  }
  if (found === null) {
    return (
      <EmptyState
        icon={faWandMagicSparkles}
        title={t('result.missingTitle')}
        hint={t('result.missingHint')}
        action={{label: t('history.start'), onPress: onStartOver}}
      />
    );
  }
  if (found.status === 'failed') {
    return (
      <EmptyState
        icon={faTriangleExclamation}
        title={t('result.failedTitle')}
        hint={
          retry.error ? describeFailure(retry.error) : t('result.failedHint')
        }
        action={{
          label: t('common:retry'),
          onPress: () => retry.mutate(found.input),
        }}
      />
    );
  }
  return found.status === 'done' ? (
    <Recommendations uid={uid} found={found} />
  ) : (
    <FinderWaiting />
  );
};

export const FinderResultScreen = ({
  navigation,
  route,
}: ScreenProps<'FinderResult'>) => {
  const member = useMember();
  return member ? (
    <FinderResult
      uid={member.uid}
      queryId={route.params.queryId}
      onStartOver={() => navigation.popTo('Finder')}
    />
  ) : (
    <SignInPrompt />
  );
};
