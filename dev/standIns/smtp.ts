import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {HOST} from '../addresses';
import type {ReceivedMail} from '../receivedMail';

/** A real SMTP server that keeps what it is sent, newest first. */
export async function startSmtpStandIn(port = 0) {
  const inbox: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, done) {
      const {subject = '', text = ''} = await PostalMime.parse(
        await buffer(stream),
      );
      inbox.unshift({
        to: envelope.rcptTo.map(recipient => recipient.address),
        subject,
        text,
      });
      done();
    },
  }).on('error', error => console.warn(`SMTP stand-in: ${error.message}`));
  const server = smtp.listen(port, HOST);
  await once(server, 'listening');
  return {
    inbox,
    url: `smtp://${HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
