export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Rejects if the mail server refuses `mail` or does not answer within the adapter's timeout. */
  sendMail: (mail: Mail) => Promise<void>;
}
