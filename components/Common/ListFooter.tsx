import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {describeFailure} from '../../locales/phrases';
import {useColors} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';

interface ListFooterProps {
  query: {
    error: unknown;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage(): unknown;
  };
}

/** The end of a paged list: a spinner for the next page, or its failure with Retry. */
export const ListFooter = ({query}: ListFooterProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.muted} />
      ) : (
        query.isFetchNextPageError && (
          <>
            <AppText variant="detail" color="muted" isCentered>
              {describeFailure(query.error)}
            </AppText>
            <Button
              kind="quiet"
              label={t('retry')}
              onPress={() => query.fetchNextPage()}
            />
          </>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', padding: space.lg},
});
