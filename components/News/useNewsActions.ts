import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useUnmute} from '../../lib/Services/newsChoicesService';
import {useChangeSave, useSavedNews} from '../../lib/Services/savedNewsService';
import {showToast} from '../../lib/Services/toastService';
import {muted} from '../../lib/Store/newsSlice';
import type {NewsItem, NewsMute, SavedNews} from '../../types/news';

export function useOpenItem() {
  const navigation = useNavigation();
  return useCallback(
    (item: NewsItem) => navigation.navigate('NewsDetail', {itemId: item.id}),
    [navigation],
  );
}

export function useSaves() {
  const {t} = useTranslation(['news', 'common']);
  const saves = useSavedNews().data;
  const changeSave = useChangeSave();
  const saveById = useMemo(
    () => new Map(saves?.map(save => [save.id, save])),
    [saves],
  );
  const toggleSave = useCallback(
    (item: NewsItem, save: SavedNews | undefined) => {
      if (!save) {
        return changeSave({save: {...item, savedAt: Date.now()}, isKept: true});
      }
      changeSave({save, isKept: false}, () =>
        showToast({
          text: t('saved.removed'),
          action: {
            label: t('common:undo'),
            onPress: () => changeSave({save, isKept: true}),
          },
        }),
      );
    },
    [changeSave, t],
  );
  return {saveById, toggleSave};
}

export function useMuteWithUndo() {
  const {t} = useTranslation(['news', 'common']);
  const dispatch = useDispatch();
  const unmute = useUnmute();
  return useCallback(
    (mute: NewsMute, name: string) => {
      dispatch(muted(mute));
      showToast({
        text: t('mutes.done', {name}),
        action: {label: t('common:undo'), onPress: () => unmute(mute)},
      });
    },
    [dispatch, t, unmute],
  );
}
