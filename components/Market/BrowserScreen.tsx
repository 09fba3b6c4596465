import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useRuntime} from '../../lib/Services/runtimeService';
import {showFailure} from '../../lib/Services/toastService';
import {TOUCH_TARGET} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';
import {WebPageView} from '../Modals/WebPageView';

// Listing titles are long, and would run under the header's three buttons.
const BUTTONS_WIDTH = 4 * TOUCH_TARGET;

export const BrowserScreen = ({navigation, route}: ScreenProps<'Browser'>) => {
  const {url, title} = route.params;
  const {t} = useTranslation(['market', 'common']);
  const {width} = useWindowDimensions();
  const {links, share} = useRuntime();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => (
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          style={{maxWidth: width - BUTTONS_WIDTH}}>
          {title}
        </AppText>
      ),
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
  }, [links, navigation, share, t, title, url, width]);

  return <WebPageView url={url} />;
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
});
