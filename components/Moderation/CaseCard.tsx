import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReviewPost} from '../../lib/Services/moderationService';
import {usePost} from '../../lib/Services/postsService';
import {showFailure, showToast} from '../../lib/Services/toastService';
import {describeAge} from '../../locales/phrases';
import {space} from '../../styles/tokens';
import {
  REPORT_REASONS,
  REPORTS_TO_HIDE,
  type ReportCase,
} from '../../types/moderation';
import type {Post} from '../../types/post';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {LoadState} from '../Common/LoadState';
import {ReportedPost} from './ReportedPost';

const ACTIONS = {open: ['dismiss', 'hide'], hidden: ['restore']} as const;

interface CaseCardProps {
  reportCase: ReportCase;
  onBan(post: Post): void;
}

export const CaseCard = ({
  reportCase: {id, state, count, reasons, updatedAt},
  onBan,
}: CaseCardProps) => {
  const {t} = useTranslation('moderation');
  const query = usePost(id);
  const review = useReviewPost();
  const post = query.data;

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.row}>
        <AppText variant="headline" style={styles.fill}>
          {t('reports', {count})}
        </AppText>
        <AppText variant="caption" color="muted">
          {describeAge(updatedAt, Date.now())}
        </AppText>
      </View>
      {count > 0 && (
        <View style={[styles.row, styles.wrap]}>
          {state === 'open' && count >= REPORTS_TO_HIDE && (
            <Badge tone="notice" label={t('awaitsReview')} />
          )}
          {REPORT_REASONS.filter(reason => reasons[reason]).map(reason => (
            <Badge
              key={reason}
              label={`${t(`reasons.${reason}`)} × ${reasons[reason]}`}
            />
          ))}
        </View>
      )}
      {post ? (
        <ReportedPost post={post} />
      ) : (
        <LoadState query={query} rows={1} />
      )}
      <View style={styles.row}>
        {ACTIONS[state].map(action => {
          const verdict = action === 'hide' ? 'hide' : 'restore';
          return (
            <Button
              key={action}
              kind={action === 'hide' ? 'primary' : 'secondary'}
              label={t(action)}
              isBusy={review.isPending && review.variables.verdict === verdict}
              isDisabled={review.isPending}
              onPress={() =>
                review
                  .mutateAsync({postId: id, verdict})
                  .then(
                    () => showToast({text: t(`done.${action}`)}),
                    showFailure,
                  )
              }
              style={styles.fill}
            />
          );
        })}
      </View>
      {post && (
        <Button
          kind="quiet"
          label={t('ban')}
          onPress={() => onBan(post)}
          style={styles.ban}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.md, marginHorizontal: space.lg, marginBottom: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
  ban: {marginVertical: -space.sm},
});
