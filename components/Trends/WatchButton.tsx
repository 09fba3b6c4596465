import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {useTranslation} from 'react-i18next';
import type {Quote} from '../../types/prices';
import {IconButton} from '../Common/IconButton';

interface WatchButtonProps {
  quote: Quote;
  isWatched: boolean;
  onPress(): void;
}

export const WatchButton = ({quote, isWatched, onPress}: WatchButtonProps) => {
  const {t} = useTranslation('trends');
  return (
    <IconButton
      icon={isWatched ? faStar : faPlus}
      color={isWatched ? 'accent' : 'action'}
      label={t(isWatched ? 'watchlist.removeNamed' : 'watchlist.addNamed', {
        name: `${quote.brandName} ${quote.reference.refNumber}`,
      })}
      onPress={onPress}
    />
  );
};
