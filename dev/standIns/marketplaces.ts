import {Router} from 'express';
import type {BackendOptions} from '../backend/options';

export function createMarketplacesStandIn(_options: BackendOptions) {
  return Router();
}
