import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faVolumeXmark} from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import type {Story} from '../../lib/Helpers/newsHelper';
import {useIsRead, useNewsChips} from '../../lib/Services/newsChoicesService';
import {
  chipsChanged,
  markedRead,
  markedUnread,
} from '../../lib/Store/newsSlice';
import {NEWS_TYPES} from '../../types/news';
import {AppText} from '../Common/AppText';
import {RowGroup} from '../Common/Card';
import type {IconShape} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {MuteWordsForm} from './MuteWordsForm';
import {useMuteWithUndo} from './useNewsActions';

interface StoryMenuProps {
  story: Story;
  onClose(): void;
}

export const StoryMenu = ({story: {lead, others}, onClose}: StoryMenuProps) => {
  const {t} = useTranslation('news');
  const dispatch = useDispatch();
  const mute = useMuteWithUndo();
  const {types} = useNewsChips();
  const [isTypingWord, setIsTypingWord] = useState(false);
  const items = [lead, ...others];
  const isRead = useIsRead(items);
  const {sourceId, sourceName} = lead;
  const otherTypes = (types.length > 0 ? types : NEWS_TYPES).filter(
    type => type !== lead.type,
  );

  const row = (icon: IconShape, title: string, act: () => void) => (
    <ListRow
      icon={icon}
      title={title}
      trailing={false}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );

  const handleMuteWords = (text: string) => {
    onClose();
    mute({kind: 'words', text}, t('mutes.quoted', {text}));
  };

  return (
    <Sheet title={sourceName} onClose={onClose}>
      <AppText color="muted">{lead.title}</AppText>
      {isTypingWord ? (
        <MuteWordsForm isFocused onMute={handleMuteWords} />
      ) : (
        <RowGroup>
          {isRead
            ? row(faCheck, t('menu.markUnread'), () =>
                dispatch(markedUnread(items.map(item => item.id))),
              )
            : row(faCheck, t('menu.markRead'), () =>
                dispatch(markedRead(lead.id)),
              )}
          {row(faVolumeXmark, t('menu.mute', {name: sourceName}), () =>
            mute({kind: 'source', sourceId}, sourceName),
          )}
          {lead.isShort &&
            row(faBolt, t('menu.mute', {name: t('mutes.shorts')}), () =>
              mute({kind: 'shorts'}, t('mutes.shorts')),
            )}
          {otherTypes.length > 0 &&
            row(faEyeSlash, t(`menu.hide.${lead.type}`), () =>
              dispatch(chipsChanged({types: otherTypes})),
            )}
          <ListRow
            icon={faFont}
            title={t('menu.muteWords')}
            onPress={() => setIsTypingWord(true)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};
