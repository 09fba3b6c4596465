import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {describeFailure} from '../../locales/phrases';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card, RowGroup} from './Card';
import {Skeleton} from './Skeleton';

interface SectionStateProps {
  query: {
    data: unknown;
    error: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  emptyHint?: string;
}

/** One line for a section with nothing to list, so that it does not crowd out the others. */
export const SectionState = ({query, emptyHint}: SectionStateProps) => {
  const {t} = useTranslation();
  if (!query.data && (!query.error || query.isFetching)) {
    return (
      <RowGroup>
        <Skeleton rows={1} />
      </RowGroup>
    );
  }
  return (
    <Card style={styles.line}>
      <AppText variant="detail" color="muted" style={styles.words}>
        {query.data ? emptyHint : describeFailure(query.error)}
      </AppText>
      {!query.data && (
        <Button kind="quiet" label={t('retry')} onPress={query.refetch} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  words: {flex: 1},
});
