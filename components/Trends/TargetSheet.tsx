import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {medianAt} from '../../lib/Helpers/rateHistoryHelper';
import {isTargetMet} from '../../lib/Helpers/targetHelper';
import {readTypedNumber} from '../../lib/Helpers/typedNumberHelper';
import {newWatchlistItem} from '../../lib/Helpers/watchlistHelper';
import {useRateHistory} from '../../lib/Services/ratesService';
import {useCurrency} from '../../lib/Services/settingsService';
import {useSaveTarget} from '../../lib/Services/watchlistService';
import type {Quote} from '../../types/prices';
import {
  MOST_TARGET_AMOUNT,
  TARGET_DIRECTIONS,
  type Target,
  type WatchlistItem,
} from '../../types/watchlist';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Chip, ChipWrap} from '../Common/Chip';
import {FailureText} from '../Common/FailureText';
import {FormField} from '../Common/FormField';
import {Segments} from '../Common/Segments';
import {Sheet} from '../Common/Sheet';

const SUGGESTED_PERCENTS = [5, 10, 20];

const formSchema = z.object({
  direction: z.enum(TARGET_DIRECTIONS),
  amount: z
    .string()
    .transform(text => readTypedNumber(text) ?? 0)
    .refine(
      amount =>
        Number.isInteger(amount) && amount > 0 && amount <= MOST_TARGET_AMOUNT,
      'trends/targetAmount',
    ),
});

interface TargetSheetProps {
  uid: string;
  quote: Quote;
  item?: WatchlistItem;
  onClose(): void;
}

export const TargetSheet = ({uid, quote, item, onClose}: TargetSheetProps) => {
  const {t} = useTranslation('trends');
  const {latest, locale} = quote;
  const ownCurrency = useCurrency();
  const currency = item?.target?.currency ?? ownCurrency;
  const rates = useRateHistory(currency).data ?? null;
  const saveTarget = useSaveTarget(uid);
  const {control, handleSubmit, setValue} = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: {
      direction: item?.target?.direction ?? 'below',
      amount: String(item?.target?.amount ?? ''),
    },
  });
  const direction = useController({control, name: 'direction'}).field;
  const typedAmount = readTypedNumber(useWatch({control, name: 'amount'}));

  const converted = latest && medianAt(latest, rates);
  const median = converted?.currency === currency ? converted : null;
  const targetAt = (amount: number): Target => ({
    amount,
    currency,
    direction: direction.value,
    afterDay: latest?.day ?? 0,
  });
  const isAlreadyMet =
    latest && typedAmount && isTargetMet(targetAt(typedAmount), latest, rates);

  const save = (target: Target | null) =>
    saveTarget.mutate(
      {item: item ?? newWatchlistItem(quote, Date.now()), change: {target}},
      {onSuccess: onClose},
    );
  const handleSave = handleSubmit(({amount}) =>
    // Saving the same target again would arm it afresh, and repeat its alert.
    amount === item?.target?.amount && direction.value === item.target.direction
      ? onClose()
      : save(targetAt(amount)),
  );
  const handleSuggest = (from: number, percent: number) => {
    const share = 1 + (direction.value === 'below' ? -percent : percent) / 100;
    const amount = Math.round(Number((from * share).toPrecision(3)));
    setValue('amount', String(amount), {shouldValidate: true});
  };

  return (
    <Sheet
      title={t('target.title')}
      onClose={onClose}
      footer={
        <>
          <FailureText error={saveTarget.error} />
          <Button
            label={t('target.save')}
            isBusy={saveTarget.isPending}
            onPress={handleSave}
          />
          {item?.target && (
            <Button
              kind="quiet"
              label={t('target.remove')}
              isDisabled={saveTarget.isPending}
              onPress={() => save(null)}
            />
          )}
        </>
      }>
      <AppText variant="detail" color="muted">
        {t(item ? 'target.intro' : 'target.introUnwatched')}
      </AppText>
      <Segments
        options={TARGET_DIRECTIONS.map(value => ({
          value,
          label: t(`target.directions.${value}`),
        }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <FormField
        control={control}
        name="amount"
        label={t('target.amount', {currency})}
        hint={
          median
            ? t(isAlreadyMet ? 'target.alreadyMet' : 'target.now', {
                median: formatMoney(median, locale),
              })
            : undefined
        }
        inputMode="numeric"
        maxLength={20}
        onSubmitEditing={handleSave}
      />
      {median && (
        <ChipWrap>
          {SUGGESTED_PERCENTS.map(percent => (
            <Chip
              key={percent}
              role="button"
              label={t(`target.suggestions.${direction.value}`, {percent})}
              onPress={() => handleSuggest(median.amount, percent)}
            />
          ))}
        </ChipWrap>
      )}
    </Sheet>
  );
};
