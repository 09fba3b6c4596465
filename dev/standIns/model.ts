import {Router} from 'express';

export function createModelStandIn() {
  return Router();
}
