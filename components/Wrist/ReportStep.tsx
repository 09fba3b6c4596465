import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReportPost} from '../../lib/Services/moderationService';
import {showToast} from '../../lib/Services/toastService';
import {space} from '../../styles/tokens';
import {REPORT_REASONS} from '../../types/moderation';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {FailureText} from '../Common/FailureText';

interface ReportStepProps {
  postId: string;
  onDone(): void;
}

export const ReportStep = ({postId, onDone}: ReportStepProps) => {
  const {t} = useTranslation(['wrist', 'moderation']);
  const report = useReportPost();

  const onSuccess = () => {
    onDone();
    showToast({text: t('menu.reported')});
  };

  return (
    <>
      <AppText color="muted">{t('menu.reportHint')}</AppText>
      <View style={styles.reasons}>
        {REPORT_REASONS.map(reason => (
          <Button
            key={reason}
            kind="secondary"
            label={t(`moderation:reasons.${reason}`)}
            isBusy={report.isPending && report.variables.reason === reason}
            isDisabled={report.isPending}
            onPress={() => report.mutate({postId, reason}, {onSuccess})}
          />
        ))}
      </View>
      <FailureText error={report.error} />
    </>
  );
};

const styles = StyleSheet.create({
  reasons: {gap: space.sm},
});
