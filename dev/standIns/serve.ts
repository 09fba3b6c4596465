import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import cors from 'cors';
import express, {type RequestHandler} from 'express';
import {HOST, originAt} from '../addresses';

/** Serves on loopback. With no port, it takes a free one. */
export async function serve(handler: RequestHandler, port = 0) {
  const server = express()
    .disable('etag')
    .use(cors({origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/}), handler)
    .listen(port, HOST);
  await once(server, 'listening');
  return {
    origin: originAt((server.address() as AddressInfo).port),
    close: () => server.close().closeAllConnections(),
  };
}
