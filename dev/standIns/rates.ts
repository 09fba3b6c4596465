import {Router} from 'express';

export function createRatesStandIn() {
  return Router();
}
