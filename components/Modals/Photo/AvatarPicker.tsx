import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useRuntime} from '../../../lib/Services/runtimeService';
import {makeStyles, useColors} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';
import type {LocalFile} from '../../../types/media';
import type {PickedPhoto} from '../../../types/photos';
import {Avatar} from '../../Common/Avatar';
import {Button} from '../../Common/Button';
import {Icon} from '../../Common/Icon';
import {Sheet} from '../../Common/Sheet';
import {Tappable} from '../../Common/Tappable';
import {PhotoSources} from './PhotoSources';
import {SquareCropper} from './SquareCropper';

const AVATAR_SIZE = 80;

interface AvatarPickerProps {
  handle: string;
  url?: string;
  isBusy?: boolean;
  onChange(file: LocalFile | null): void;
}

/** Only the avatar, where there is no MediaStore to change it with. */
export const AvatarPicker = ({
  handle,
  url,
  isBusy,
  onChange,
}: AvatarPickerProps) => {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const colors = useColors();
  const {media} = useRuntime();
  const [task, setTask] = useState<{picked?: PickedPhoto}>();

  const avatar = <Avatar handle={handle} url={url} size={AVATAR_SIZE} />;
  if (!media) {
    return avatar;
  }

  const handleDone = (file: LocalFile | null) => {
    setTask(undefined);
    onChange(file);
  };

  return (
    <>
      <Tappable
        aria-label={t(url ? 'changeAvatar' : 'addAvatar')}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => setTask({})}>
        {avatar}
        <View style={styles.mark}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onAction} />
          ) : (
            <Icon icon={faCamera} color="onAction" size={12} />
          )}
        </View>
      </Tappable>
      {task && (
        <Sheet
          title={t('avatar')}
          hasOwnList={Boolean(task.picked)}
          onClose={() => setTask(undefined)}>
          {task.picked ? (
            <SquareCropper
              photo={task.picked}
              onCropped={handleDone}
              onCancel={() => setTask({})}
            />
          ) : (
            <>
              <PhotoSources onPicked={picked => setTask({picked})} />
              {url ? (
                <Button
                  kind="danger"
                  label={t('removeAvatar')}
                  onPress={() => handleDone(null)}
                />
              ) : null}
            </>
          )}
        </Sheet>
      )}
    </>
  );
};

const useStyles = makeStyles(colors => ({
  mark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.action,
  },
}));
