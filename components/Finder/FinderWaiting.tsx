import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';

export const FinderWaiting = () => {
  const {t} = useTranslation(['finder', 'common']);
  const colors = useColors();
  return (
    <View aria-live="polite" style={styles.waiting}>
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color={colors.action}
      />
      <AppText role="heading" variant="title" isCentered>
        {t('waiting.title')}
      </AppText>
      <AppText color="muted" isCentered>
        {t('waiting.hint')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  waiting: {
    flex: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
});
