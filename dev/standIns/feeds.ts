import {Router} from 'express';
import type {BackendOptions} from '../backend/options';

export function createFeedsStandIn(_options: BackendOptions) {
  return Router();
}
