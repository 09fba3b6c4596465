import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRuntime} from '../../lib/Services/runtimeService';
import {showFailure} from '../../lib/Services/toastService';
import type {ScreenProps} from '../../types/navigation';
import {IconButton} from '../Common/IconButton';
import {WebPageView} from '../Modals/WebPageView';

export const BrowserScreen = ({navigation, route}: ScreenProps<'Browser'>) => {
  const {url, title} = route.params;
  const {t} = useTranslation(['market', 'common']);
  const {links, share} = useRuntime();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <View style={styles.actions}>
          <IconButton
            icon={faArrowUpFromBracket}
            label={t('common:share')}
            onPress={() =>
              share({title, message: title, url}).catch(showFailure)
            }
          />
          <IconButton
            icon={faArrowUpRightFromSquare}
            label={t('openInBrowser')}
            onPress={() => links.open(url).catch(showFailure)}
          />
        </View>
      ),
    });
  }, [links, navigation, share, t, title, url]);

  return <WebPageView url={url} />;
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
});
