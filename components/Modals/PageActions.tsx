import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenOutside} from '../../lib/Services/linksService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {showFailure} from '../../lib/Services/toastService';
import {IconButton} from '../Common/IconButton';

interface PageActionsProps {
  title: string;
  url: string;
  /** Buttons that go first. */
  children?: ReactNode;
}

/** The header buttons above a web page. */
export const PageActions = ({title, url, children}: PageActionsProps) => {
  const {t} = useTranslation();
  const {share} = useRuntime();
  const openOutside = useOpenOutside();
  return (
    <View style={styles.actions}>
      {children}
      <IconButton
        icon={faShareNodes}
        label={t('share')}
        onPress={() => share({title, message: title, url}).catch(showFailure)}
      />
      <IconButton
        icon={faArrowUpRightFromSquare}
        label={t('openInBrowser')}
        onPress={() => openOutside(url)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
});
