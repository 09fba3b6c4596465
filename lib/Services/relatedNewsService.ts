import {useQuery} from '@tanstack/react-query';
import {searchNews} from '../Apis/news';
import {foldStories, unmutedBy} from '../Helpers/newsHelper';
import {useChoice} from '../Store/store';
import {useFirebase} from './runtimeService';

const STORIES_SHOWN = 3;

/** The latest few stories that name a brand or a reference, one item each. */
export function useRelatedNews(
  subject: {brandId: string} | {referenceId: string},
) {
  const {db} = useFirebase();
  const mutes = useChoice(state => state.news.mutes);
  return useQuery({
    queryKey: ['news', 'related', subject, mutes],
    async queryFn() {
      const {items} = await searchNews(
        db,
        {words: [], ...subject},
        {size: 2 * STORIES_SHOWN, isWanted: unmutedBy(mutes)},
      );
      return foldStories(items)
        .slice(0, STORIES_SHOWN)
        .map(story => story.lead);
    },
  });
}
