import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Catalogue} from '../../types/catalogue';

export interface HeadlineTags {
  brandIds: string[];
  referenceIds: string[];
}

const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;

export function createHeadlineTagger({brands, references}: Catalogue) {
  const brandNames = brands.map(({id, name}) => ({id, name: spaced(name)}));
  const numbers = references.map(({id, refNumber}) => ({
    id,
    name: spaced(refNumber),
  }));
  return (title: string): HeadlineTags => {
    const text = spaced(title);
    const idsIn = (names: typeof numbers) =>
      names.filter(({name}) => text.includes(name)).map(({id}) => id);
    return {brandIds: idsIn(brandNames), referenceIds: idsIn(numbers)};
  };
}
