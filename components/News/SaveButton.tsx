import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {useTranslation} from 'react-i18next';
import type {IconShape} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';

// The solid icon set has no hollow bookmark, and colour alone must not tell the states apart.
const HOLLOW_BOOKMARK: IconShape = {
  prefix: 'far',
  iconName: 'bookmark',
  icon: [
    384,
    512,
    [],
    '',
    'M56 0H328Q384 0 384 56V512L192 400 0 512V56Q0 0 56 0ZM48 48V428L192 344 336 428V48Z',
  ],
};

interface SaveButtonProps {
  isSaved: boolean;
  onPress(): void;
  isInHeader?: boolean;
}

export const SaveButton = ({isSaved, onPress, isInHeader}: SaveButtonProps) => {
  const {t} = useTranslation('news');
  return (
    <IconButton
      icon={isSaved ? faBookmark : HOLLOW_BOOKMARK}
      color={isSaved || isInHeader ? 'action' : 'outline'}
      label={t(isSaved ? 'unsave' : 'save')}
      onPress={onPress}
    />
  );
};
