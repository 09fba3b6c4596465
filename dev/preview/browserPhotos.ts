import type {Photos} from '../../types/photos';

export const browserPhotos = {} as Photos;
