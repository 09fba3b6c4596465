import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMember} from '../../lib/Services/sessionService';
import {space} from '../../styles/tokens';
import {EmptyState} from '../Common/EmptyState';
import {Segments} from '../Common/Segments';
import {SignInPrompt} from '../Common/SignInPrompt';
import {BannedList} from './BannedList';
import {CaseList} from './CaseList';

const SEGMENTS = ['open', 'hidden', 'banned'] as const;

export const ReportsQueueScreen = () => {
  const {t} = useTranslation('moderation');
  const member = useMember();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('open');

  if (!member) {
    return <SignInPrompt />;
  }
  if (!member.isModerator) {
    return (
      <EmptyState
        icon={faLock}
        title={t('closedTitle')}
        hint={t('closedHint')}
      />
    );
  }
  return (
    <>
      <Segments
        options={SEGMENTS.map(value => ({value, label: t(`${value}.name`)}))}
        value={segment}
        onChange={chosen => setSegment(chosen)}
        style={styles.segments}
      />
      {segment === 'banned' ? (
        <BannedList />
      ) : (
        <CaseList key={segment} state={segment} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  segments: {marginHorizontal: space.lg, marginVertical: space.sm},
});
