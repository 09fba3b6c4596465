import {Router} from 'express';

export function createMediaStandIn(_folder: string) {
  return Router();
}
