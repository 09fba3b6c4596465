import type {ServerParts} from './context';

/** Hand in a MediaStore and a PushSender here: see docs/media-and-push.md. */
export const releaseParts: ServerParts = {};
