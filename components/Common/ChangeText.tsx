import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeDifference, describePercent} from '../../locales/pricePhrases';
import type {Change} from '../../types/prices';
import {AppText} from './AppText';
import {Icon} from './Icon';

const ARROWS = {rise: faArrowUp, fall: faArrowDown};

interface ChangeTextProps {
  change: Change | null;
  /** Also shows the amount, written for this locale. */
  amountLocale?: string;
  variant?: 'caption' | 'label' | 'headline';
}

/** A price move with its sign, arrow and colour. An unknown one is never a number. */
export const ChangeText = ({
  change,
  amountLocale,
  variant = 'label',
}: ChangeTextProps) => {
  const {t} = useTranslation('trends');
  if (!change || change.direction === 'flat') {
    return (
      <AppText variant={change ? variant : 'caption'} color="muted" isFigure>
        {change ? describePercent(change) : t('noTrend')}
      </AppText>
    );
  }
  const percent = describePercent(change);
  return (
    <View style={styles.change}>
      <Icon
        icon={ARROWS[change.direction]}
        color={change.direction}
        size={10}
      />
      <AppText
        variant={variant}
        color={change.direction}
        isFigure
        style={styles.figures}>
        {amountLocale
          ? `${describeDifference(change, amountLocale)} (${percent})`
          : percent}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  change: {flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1},
  figures: {flexShrink: 1},
});
