import {faScrewdriverWrench} from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../Common/EmptyState';

interface CrashBoundaryProps {
  children: ReactNode;
}

export const CrashBoundary = ({children}: CrashBoundaryProps) => {
  const {t} = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({resetErrorBoundary}) => (
        <EmptyState
          icon={faScrewdriverWrench}
          title={t('crashTitle')}
          hint={t('crashHint')}
          action={{label: t('retry'), onPress: resetErrorBoundary}}
        />
      )}>
      {children}
    </ErrorBoundary>
  );
};
