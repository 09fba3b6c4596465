import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useTranslation} from 'react-i18next';
import {describeFailure} from '../../locales/phrases';
import {reasonOf} from '../../types/failure';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

interface LoadStateProps {
  query: {error: unknown; isFetching: boolean; refetch(): unknown};
  rows?: number;
}

/** What stands in for data that is not here: a skeleton, or the failure with Retry. */
export const LoadState = ({query, rows}: LoadStateProps) => {
  const {t} = useTranslation();
  if (!query.error || query.isFetching) {
    return <Skeleton rows={rows} />;
  }
  const isCutOff = ['common/offline', 'common/unreachable'].includes(
    reasonOf(query.error),
  );
  return (
    <EmptyState
      icon={isCutOff ? faTowerBroadcast : faTriangleExclamation}
      title={t(isCutOff ? 'cutOffTitle' : 'failedTitle')}
      hint={describeFailure(query.error)}
      action={{label: t('retry'), onPress: () => query.refetch()}}
    />
  );
};
