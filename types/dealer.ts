import {z} from 'zod/v3';
import {idSchema} from './fields';
import type {Coordinates} from './position';

/** Opening and closing in minutes from Monday 00:00 on the shop's clock, in order. The last may close in the next week. */
export type Week = [opens: number, closes: number][];

export interface Shop extends Coordinates {
  name: string;
  address: string;
  postcode: string;
  /** As the list wrote it. */
  city: string;
  /** One spelling for each city, so that its shops are counted together. */
  town: string;
  region: string;
  country: string;
  /** International form. */
  phone: string | null;
  website: string | null;
  /** As the list wrote them. */
  hours: string | null;
  /** Null unless the hours mean just the same week, every week. */
  week: Week | null;
  timeZone: string;
}

/** A source's word that a shop is authorised for these brands. */
export interface Claim {
  source: string;
  brandIds: string[];
}

/** One shop as one source lists it. */
export interface DealerRecord extends Shop, Claim {
  checkedOn: string;
  /** The source's own id for the shop, or empty. */
  ref: string;
  /** Set once it has been published. */
  dealerId?: string;
}

export interface Dealer extends Shop {
  id: string;
  brandIds: string[];
  claims: Claim[];
  /** The phone number in groups, for reading. */
  phoneLabel: string | null;
  /** Name and town, folded on the server, since folding thousands is slow on a phone. */
  searchText: string;
}

/** A new format gets a new path, so that installed apps keep reading theirs. */
export const DIRECTORY_FORMAT = 1;
export const MANIFEST_PATH = `dealerDirectory/v${DIRECTORY_FORMAT}`;
export const DEALER_PARTS = 'dealerParts';

export const manifestSchema = z.object({
  dealerCount: z.number(),
  /** Each is the hash of its part, so an unchanged part is never fetched again. */
  partIds: z.array(idSchema),
  /** An import dates all of a source's claims, so the date is kept once. */
  sources: z.array(z.object({name: z.string(), checkedOn: z.string()})),
});

export const partSchema = z.object({json: z.string()});

export type Manifest = z.infer<typeof manifestSchema>;

export interface DirectoryCopy {
  manifest: Manifest;
  dealers: Dealer[];
}
