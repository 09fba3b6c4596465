import {faRss} from '@fortawesome/free-solid-svg-icons/faRss';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {isSilent} from '../../lib/Helpers/newsFeedHelper';
import {isMuted} from '../../lib/Helpers/newsHelper';
import {useSourceStatuses} from '../../lib/Services/newsArchiveService';
import {useUnmute} from '../../lib/Services/newsChoicesService';
import {muted} from '../../lib/Store/newsSlice';
import {useChoice} from '../../lib/Store/store';
import {describeAge} from '../../locales/phrases';
import {NEWS_TYPES, type NewsMute, type SourceStatus} from '../../types/news';
import {AppText} from '../Common/AppText';
import {Card, RowGroup} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {Section} from '../Common/Section';
import {Segments} from '../Common/Segments';
import {ToggleRow} from '../Common/ToggleRow';
import {MuteWordsForm} from './MuteWordsForm';

export const NewsSourcesScreen = () => {
  const {t} = useTranslation(['news', 'common']);
  const [part, setPart] = useState('sources');
  return (
    <Page>
      <Segments
        options={[
          {value: 'sources', label: t('common:screens.NewsSources')},
          {value: 'mutes', label: t('mutes.title')},
        ]}
        value={part}
        onChange={setPart}
      />
      {part === 'sources' ? <SourceList /> : <WordMutes />}
    </Page>
  );
};

interface ShowToggleProps {
  title: string;
  hint: string;
  mute: NewsMute;
}

const ShowToggle = ({mute, ...words}: ShowToggleProps) => {
  const dispatch = useDispatch();
  const unmute = useUnmute();
  return (
    <ToggleRow
      {...words}
      isOn={useChoice(state => !isMuted(state.news.mutes, mute))}
      onChange={isOn => (isOn ? unmute(mute) : dispatch(muted(mute)))}
    />
  );
};

const SourceList = () => {
  const {t} = useTranslation('news');
  const statuses = useSourceStatuses({staleTime: 0});
  const sources = statuses.data;
  if (!sources) {
    return <LoadState query={statuses} />;
  }
  if (sources.length === 0) {
    return (
      <EmptyState
        icon={faRss}
        title={t('sources.emptyTitle')}
        hint={t('sources.emptyHint')}
      />
    );
  }

  const problemOf = (source: SourceStatus) =>
    source.problem ??
    (isSilent(source, statuses.dataUpdatedAt) ? 'overdue' : null);

  const describe = (source: SourceStatus) => {
    const problem = problemOf(source);
    const answer = source.answeredAt
      ? t('sources.answered', {age: describeAge(source.answeredAt, Date.now())})
      : t('sources.never');
    return problem ? `${t(`sources.problems.${problem}`)}\n${answer}` : answer;
  };

  return (
    <>
      <AppText variant="detail" color="muted">
        {t('sources.hint')}
      </AppText>
      {(['failing', ...NEWS_TYPES] as const).map(group => {
        const members = sources.filter(
          source => (problemOf(source) ? 'failing' : source.type) === group,
        );
        return members.length === 0 ? null : (
          <Section key={group} title={t(`sources.${group}`)}>
            <RowGroup>
              {members.map(source => (
                <ShowToggle
                  key={source.id}
                  title={source.name}
                  hint={describe(source)}
                  mute={{kind: 'source', sourceId: source.id}}
                />
              ))}
            </RowGroup>
          </Section>
        );
      })}
    </>
  );
};

const WordMutes = () => {
  const {t} = useTranslation('news');
  const dispatch = useDispatch();
  const unmute = useUnmute();
  const wordMutes = useChoice(state => state.news.mutes).filter(
    mute => mute.kind === 'words',
  );
  return (
    <>
      <RowGroup>
        <ShowToggle
          title={t('mutes.showShorts')}
          hint={t('mutes.shortsHint')}
          mute={{kind: 'shorts'}}
        />
      </RowGroup>
      <Card>
        <MuteWordsForm
          onMute={text => dispatch(muted({kind: 'words', text}))}
        />
      </Card>
      {wordMutes.length > 0 && (
        <RowGroup>
          {wordMutes.map(mute => (
            <ListRow
              key={mute.text}
              title={mute.text}
              trailing={
                <IconButton
                  icon={faXmark}
                  color="muted"
                  label={t('mutes.remove', {name: mute.text})}
                  onPress={() => unmute(mute)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};
