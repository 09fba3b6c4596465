import {useTranslation} from 'react-i18next';
import {Badge} from '../Common/Badge';

interface DealerCountProps {
  count?: number;
}

export const DealerCount = ({count}: DealerCountProps) => {
  const {t} = useTranslation('dealers');
  return count ? (
    <Badge tone="neutral" label={t('dealerCount', {count})} />
  ) : null;
};
