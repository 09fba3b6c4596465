import type {PositionSource} from '../../types/position';

export const phonePosition = {} as PositionSource;
