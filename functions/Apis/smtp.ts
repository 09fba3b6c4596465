import {createTransport} from 'nodemailer';
import {requireSetting} from '../../lib/Helpers/settingsHelper';
import {SECOND} from '../../lib/Helpers/timeHelper';
import type {MailService} from '../../types/mail';
import type {ServerSettings} from '../../types/serverSettings';

const TIMEOUT_MS = 10 * SECOND;

export function createSmtpMail(settings: ServerSettings): MailService {
  return {
    async send(to, subject, body) {
      const transport = createTransport({
        url: requireSetting(settings, 'SMTP_URL'),
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      // As an object, the address is never parsed as a list of recipients.
      await transport.sendMail({
        from: requireSetting(settings, 'MAIL_FROM'),
        to: {name: '', address: to},
        subject,
        text: body,
      });
    },
  };
}
