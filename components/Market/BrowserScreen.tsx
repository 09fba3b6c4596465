import {useLayoutEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {TOUCH_TARGET} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {PageActions} from '../Modals/PageActions';
import {WebPageView} from '../Modals/WebPageView';

// Listing titles are long, and would run under the header's three buttons.
const BUTTONS_WIDTH = 4 * TOUCH_TARGET;

export const BrowserScreen = ({navigation, route}: ScreenProps<'Browser'>) => {
  const {url, title} = route.params;
  const {width} = useWindowDimensions();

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
      headerRight: () => <PageActions title={title} url={url} />,
    });
  }, [navigation, title, url, width]);

  return <WebPageView url={url} />;
};
