import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Firestore} from 'firebase/firestore/lite';
import {
  DIRECTORY_FORMAT,
  manifestSchema,
  type DirectoryCopy,
  type Manifest,
} from '../../types/dealer';
import {Failure} from '../../types/failure';
import {readManifest, readPart} from '../Apis/dealers';
import {unpackDealers} from '../Helpers/dealerPackHelper';

const KEY_ROOT = 'dealers:';
const MANIFEST_KEY = `${KEY_ROOT}${DIRECTORY_FORMAT}:manifest`;
const PARALLEL_PARTS = 2;
const NO_DEALERS: DirectoryCopy = {
  manifest: {dealerCount: 0, partIds: [], sources: []},
  dealers: [],
};

const partKey = (id: string) => `${KEY_ROOT}${DIRECTORY_FORMAT}:part:${id}`;

function assemble(manifest: Manifest, parts: (string | null)[]): DirectoryCopy {
  const dealers = parts.flatMap(part => unpackDealers(part ?? '[]'));
  if (dealers.length !== manifest.dealerCount) {
    throw new Failure('dealers/incomplete');
  }
  return {manifest, dealers};
}

async function removeAllBut(storage: AsyncStorage, keptKeys: string[]) {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(KEY_ROOT) && !keptKeys.includes(key)),
  );
}

/** Null when there is no whole copy, so that the next sync fetches one. */
export async function readStoredDirectory(
  storage: AsyncStorage,
): Promise<DirectoryCopy | null> {
  try {
    const stored = await storage.getItem(MANIFEST_KEY);
    if (!stored) {
      return null;
    }
    const manifest = manifestSchema.parse(JSON.parse(stored));
    const keys = manifest.partIds.map(partKey);
    return assemble(
      manifest,
      await Promise.all(keys.map(key => storage.getItem(key))),
    );
  } catch (error) {
    console.warn('The stored dealer directory is unreadable.', error);
    return null;
  }
}

/** New parts go beside the old ones and the manifest goes last, so the stored copy is whole at every step. */
async function store(
  storage: AsyncStorage,
  manifest: Manifest,
  newParts: Map<string, string>,
) {
  for (const [id, json] of newParts) {
    await storage.setItem(partKey(id), json);
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  await removeAllBut(storage, [MANIFEST_KEY, ...manifest.partIds.map(partKey)]);
}

/** Costs one read, and one more for each part that has changed. */
export async function syncDirectory(
  db: Firestore,
  storage: AsyncStorage,
  current: DirectoryCopy | null,
): Promise<DirectoryCopy> {
  const manifest = await readManifest(db);
  if (
    !manifest ||
    JSON.stringify(manifest) === JSON.stringify(current?.manifest)
  ) {
    return current ?? NO_DEALERS;
  }

  const newParts = new Map<string, string>();
  async function obtain(id: string) {
    const held =
      current?.manifest.partIds.includes(id) &&
      (await storage.getItem(partKey(id)));
    if (held) {
      return held;
    }
    const part = await readPart(db, id);
    if (part) {
      newParts.set(id, part.json);
    }
    return part && part.json;
  }

  const parts: (string | null)[] = [];
  while (parts.length < manifest.partIds.length) {
    const ids = manifest.partIds.slice(
      parts.length,
      parts.length + PARALLEL_PARTS,
    );
    parts.push(...(await Promise.all(ids.map(obtain))));
  }
  const copy = assemble(manifest, parts);
  await store(storage, manifest, newParts).catch(error =>
    console.warn('The dealer directory was not saved.', error),
  );
  return copy;
}
