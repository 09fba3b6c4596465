import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useChangeAvatar} from '../../lib/Services/ownProfileService';
import {usePhotoUrl} from '../../lib/Services/publicProfilesService';
import {space} from '../../styles/tokens';
import type {Member} from '../../types/account';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card, RowGroup} from '../Common/Card';
import {FailureText} from '../Common/FailureText';
import {ListRow} from '../Common/ListRow';
import {Tappable} from '../Common/Tappable';
import {AvatarPicker} from '../Modals/Photo/AvatarPicker';
import {RenameSheet} from './RenameSheet';

const LINKS = [
  ['SavedNews', faBookmark],
  ['Watchlist', faStar],
  ['Settings', faGear],
] as const;

interface ProfileHeaderProps {
  member: Member;
}

export const ProfileHeader = ({member}: ProfileHeaderProps) => {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const avatar = useChangeAvatar(member);
  const avatarUrl = usePhotoUrl(member.avatarPath);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <AvatarPicker
          handle={member.handle}
          url={avatarUrl}
          isBusy={avatar.isPending}
          onChange={avatar.mutate}
        />
        <Tappable onPress={() => setIsRenaming(true)} style={styles.name}>
          <AppText variant="title">@{member.handle}</AppText>
          <AppText variant="label" color="action">
            {t('rename')}
          </AppText>
        </Tappable>
      </View>
      {avatar.isError && (
        <Card>
          <FailureText error={avatar.error} />
          <Button
            kind="secondary"
            label={t('common:retry')}
            onPress={() => avatar.mutate(avatar.variables)}
          />
        </Card>
      )}
      <RowGroup>
        {LINKS.map(([screen, icon]) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`common:screens.${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
      <AppText role="heading" variant="headline">
        {t('posts')}
      </AppText>
      {isRenaming && (
        <RenameSheet member={member} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {gap: space.lg},
  identity: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  name: {flex: 1, gap: 2},
});
