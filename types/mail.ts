export interface MailService {
  /** Sends plain text, and rejects when the server does not take it. */
  send(to: string, subject: string, body: string): Promise<void>;
}
