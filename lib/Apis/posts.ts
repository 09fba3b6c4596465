import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import {z} from 'zod/v3';
import type {Profile} from '../../types/account';
import {reasonOf} from '../../types/failure';
import {
  postIdSchema,
  postSchema,
  type Post,
  type PostCursor,
  type PostFilter,
  type PostPage,
  type StoredPost,
} from '../../types/post';
import {readDoc, readDocs, splitForQueries} from './firestore';

export const POSTS_PER_PAGE = 12;

const likeSchema = z.object({postId: z.string()});

export interface PostReader {
  db: Firestore;
  uid?: string;
  readProfile(uid: string): Promise<Profile | null>;
}

/** One list of conditions for each query that the filter takes. */
function conditionsOf(filter: PostFilter, uid?: string) {
  const isVisible = where('status', '==', 'visible');
  const ownWith = (statuses: StoredPost['status'][]) =>
    uid ? [[where('userId', '==', uid), where('status', 'in', statuses)]] : [];
  switch (filter.kind) {
    case 'latest':
      return [[isVisible], ...ownWith(['hidden'])];
    case 'own':
      return ownWith(['visible', 'hidden']);
    case 'brands':
      return splitForQueries(filter.brandIds).map(ids => [
        where('brandId', 'in', ids),
        isVisible,
      ]);
  }
}

async function readLikedIds({db, uid}: PostReader, posts: StoredPost[]) {
  if (!uid || posts.length === 0) {
    return [];
  }
  const postIds = posts.map(post => post.id);
  const likes = await readDocs(
    query(
      collection(db, 'likes'),
      where('userId', '==', uid),
      where('postId', 'in', postIds),
    ),
    likeSchema,
  );
  return likes.map(like => like.postId);
}

async function withAuthorsAndLikes(
  reader: PostReader,
  posts: StoredPost[],
  readAt: number,
): Promise<Post[]> {
  const authorIds = [...new Set(posts.map(post => post.userId))];
  const [likedIds, authors] = await Promise.all([
    readLikedIds(reader, posts),
    Promise.all(authorIds.map(reader.readProfile)),
  ]);
  return posts.flatMap(post => {
    const author = authors[authorIds.indexOf(post.userId)];
    return author
      ? {...post, author, isLiked: likedIds.includes(post.id), readAt}
      : [];
  });
}

export async function readPostPage(
  reader: PostReader,
  filter: PostFilter,
  after: PostCursor | null,
): Promise<PostPage> {
  const readAt = Date.now();
  const paging = [
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after
      ? [startAfter(Timestamp.fromMillis(after.createdAt), after.id)]
      : []),
    limit(POSTS_PER_PAGE),
  ];
  const answers = await Promise.all(
    conditionsOf(filter, reader.uid).map(conditions =>
      readDocs(
        query(collection(reader.db, 'posts'), ...conditions, ...paging),
        postSchema,
      ),
    ),
  );
  const newest = answers
    .flat()
    .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1))
    .slice(0, POSTS_PER_PAGE);
  const last = newest[POSTS_PER_PAGE - 1];
  return {
    posts: await withAuthorsAndLikes(reader, newest, readAt),
    next: last ? {createdAt: last.createdAt, id: last.id} : null,
  };
}

/** Null when the post never existed, was deleted, or is hidden from this reader. */
export async function readPost(
  reader: PostReader,
  postId: string,
): Promise<Post | null> {
  if (!postIdSchema.safeParse(postId).success) {
    return null;
  }
  const readAt = Date.now();
  const stored = await readDoc(reader.db, `posts/${postId}`, postSchema).catch(
    (error: unknown) =>
      reasonOf(error) === 'common/refused' ? null : Promise.reject(error),
  );
  const found = stored ? [stored] : [];
  return (await withAuthorsAndLikes(reader, found, readAt))[0] ?? null;
}
