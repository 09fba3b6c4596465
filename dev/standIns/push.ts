import {Router} from 'express';

export function createPushStandIn() {
  return Router();
}
