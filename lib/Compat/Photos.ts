import type {Photos} from '../../types/photos';

export const phonePhotos = {} as Photos;
