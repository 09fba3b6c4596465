import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {parseSettings} from '../lib/Helpers/settingsHelper';
import {serverSettingsSchema} from '../types/serverSettings';
import {createSmtpMail} from './Apis/smtp';
import type {ServerContext, ServerParts} from './context';

export function createContext(
  app: App,
  values: Record<string, unknown>,
  parts: ServerParts = {},
): ServerContext {
  const settings = parseSettings(serverSettingsSchema, values);
  const db = getFirestore(app);
  db.settings({ignoreUndefinedProperties: true});
  return {
    ...parts,
    db,
    auth: getAuth(app),
    settings,
    mail: createSmtpMail(settings),
    now: Date.now,
  };
}
