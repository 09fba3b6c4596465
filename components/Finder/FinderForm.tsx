import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {quotaResetAt} from '../../lib/Helpers/finderHelper';
import {useIsOffline} from '../../lib/Services/connectionService';
import {
  useAskFinder,
  useFinderQueriesLeft,
} from '../../lib/Services/finderService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useCurrency} from '../../lib/Services/settingsService';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {QUERIES_A_DAY} from '../../types/finder';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {FailureText} from '../Common/FailureText';
import {Page} from '../Common/Page';
import {BLANK_FORM, FinderFields, finderFormSchema} from './FinderFields';
import {FinderWaiting} from './FinderWaiting';

interface FinderFormProps {
  uid: string;
  onAnswered(queryId: string): void;
}

export const FinderForm = ({uid, onAnswered}: FinderFormProps) => {
  const {t} = useTranslation('finder');
  const styles = useStyles();
  const {locale} = useRuntime().region;
  const currency = useCurrency();
  const isOffline = useIsOffline();
  const left = useFinderQueriesLeft(uid).data;
  const ask = useAskFinder(uid);
  const {control, formState, handleSubmit, trigger, watch} = useForm({
    resolver: zodResolver(finderFormSchema),
    defaultValues: BLANK_FORM,
  });

  // Filling any field answers the complaint that all are empty.
  const isStyleWrong = Boolean(formState.errors.style);
  useEffect(() => {
    if (isStyleWrong) {
      return watch((_values, {name}) => name && trigger('style')).unsubscribe;
    }
  }, [isStyleWrong, trigger, watch]);

  if (ask.isPending) {
    return <FinderWaiting />;
  }

  const resetTime = new Date(quotaResetAt(Date.now())).toLocaleTimeString(
    locale,
    {
      hour: 'numeric',
      minute: '2-digit',
    },
  );
  return (
    <>
      <Page>
        <FinderFields control={control} currency={currency} />
      </Page>
      <View style={styles.footer}>
        <FailureText error={isOffline ? 'finder/offline' : ask.error} />
        <Button
          icon={faWandMagicSparkles}
          label={t('form.submit')}
          isDisabled={isOffline}
          onPress={handleSubmit(input =>
            ask.mutate({...input, currency}, {onSuccess: onAnswered}),
          )}
        />
        {left !== undefined && (
          <AppText variant="caption" color="muted" isCentered>
            {left > 0
              ? t('form.left', {left, most: QUERIES_A_DAY})
              : t('form.noneLeft', {time: resetTime})}
          </AppText>
        )}
      </View>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
