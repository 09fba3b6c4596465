import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useMember} from '../../lib/Services/sessionService';
import {space} from '../../styles/tokens';
import type {TabProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {Avatar} from '../Common/Avatar';
import {Button} from '../Common/Button';
import {Card, RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {Logo} from '../Common/Logo';
import {Page} from '../Common/Page';

const ICONS = {
  Dealers: faLocationDot,
  Finder: faWandMagicSparkles,
  Brands: faBookOpen,
  SavedNews: faBookmark,
  Watchlist: faStar,
  PriceAlerts: faBell,
  ReportsQueue: faFlag,
  Settings: faGear,
  About: faCircleInfo,
};

export const MoreScreen = ({navigation}: TabProps<'More'>) => {
  const {t} = useTranslation();
  const {media} = useRuntime();
  const member = useMember();

  const rowTo = (screen: keyof typeof ICONS, hint?: string) => (
    <ListRow
      icon={ICONS[screen]}
      title={t(`screens.${screen}`)}
      hint={hint}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Page>
      {member ? (
        <RowGroup>
          <ListRow
            leading={
              <Avatar
                handle={member.handle}
                url={
                  member.avatarPath
                    ? media?.urlFor(member.avatarPath)
                    : undefined
                }
                size={48}
              />
            }
            title={`@${member.handle}`}
            hint={t('more.profileHint')}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
      ) : (
        <Card>
          <View style={styles.welcome}>
            <Logo size={48} />
            <View style={styles.words}>
              <AppText variant="title">{t('more.guestTitle')}</AppText>
              <AppText variant="detail" color="muted">
                {t('more.guestHint')}
              </AppText>
            </View>
          </View>
          <Button
            label={t('signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      )}
      <RowGroup>
        {rowTo('Dealers', t('more.hints.Dealers'))}
        {rowTo('Finder', t('more.hints.Finder'))}
        {rowTo('Brands', t('more.hints.Brands'))}
      </RowGroup>
      {member && (
        <RowGroup>
          {rowTo('SavedNews')}
          {rowTo('Watchlist')}
          {rowTo('PriceAlerts')}
          {member.isModerator && rowTo('ReportsQueue')}
        </RowGroup>
      )}
      <RowGroup>
        {rowTo('Settings')}
        {rowTo('About')}
      </RowGroup>
    </Page>
  );
};

const styles = StyleSheet.create({
  welcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.xs,
  },
  words: {flex: 1},
});
