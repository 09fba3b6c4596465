import {foldText} from '../../lib/Helpers/textHelper';
import {
  DIAL_COLOURS,
  MOVEMENTS,
  type ListingAttributes,
} from '../../types/listingAttributes';

export function readAttributes(title: string): ListingAttributes {
  const text = foldText(title);
  return {
    condition: text.includes('unworn') ? 'unworn' : null,
    dialColour:
      DIAL_COLOURS.find(name => text.includes(`${name} dial`)) ?? null,
    bracelet: null,
    caseMaterial: null,
    movement: MOVEMENTS.find(name => text.includes(name)) ?? null,
    year: null,
    boxPapers: text.includes('full set') || null,
  };
}
