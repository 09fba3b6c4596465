import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  hoursByDay,
  weekdayAt,
  type WorldClock,
} from '../../lib/Helpers/openingHelper';
import {space} from '../../styles/tokens';
import type {Dealer} from '../../types/dealer';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Section} from '../Common/Section';

interface WeekHoursProps {
  dealer: Dealer;
  clock: WorldClock;
}

export const WeekHours = ({
  dealer: {week, hours, timeZone},
  clock,
}: WeekHoursProps) => {
  const {t} = useTranslation('dealers');
  const minute = clock(timeZone);
  const today = minute === null ? null : weekdayAt(minute);
  return (
    <Section title={t('hours.title')}>
      <Card>
        {week
          ? hoursByDay(week).map(({day, spans}) => {
              const variant = day === today ? 'headline' : 'body';
              return (
                <View key={day} accessible style={styles.day}>
                  <AppText variant={variant}>{t(`days.${day}`)}</AppText>
                  <AppText
                    variant={variant}
                    color={spans.length > 0 ? 'text' : 'muted'}
                    isFigure>
                    {spans.join('\n') || t('hours.closed')}
                  </AppText>
                </View>
              );
            })
          : hours && <AppText selectable>{hours}</AppText>}
        <AppText variant="detail" color="muted">
          {t(week ? 'hours.local' : hours ? 'hours.asListed' : 'hours.unknown')}
        </AppText>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
});
