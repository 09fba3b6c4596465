import type {Catalogue} from '../../types/catalogue';
import {mentionFinderFor} from './brandMentionHelper';
import {readWords} from './headlineWordsHelper';
import {createReferenceFinder} from './referenceMentionHelper';

export function createHeadlineTagger(catalogue: Catalogue) {
  const findMentions = mentionFinderFor(catalogue);
  const findReferences = createReferenceFinder(catalogue);
  return (title: string) => {
    const words = readWords(title);
    const mentions = findMentions(words);
    const references = findReferences(words, mentions);
    return {
      brandIds: [
        ...new Set([...mentions, ...references].map(({brandId}) => brandId)),
      ],
      referenceIds: [...new Set(references.map(({id}) => id))],
    };
  };
}
