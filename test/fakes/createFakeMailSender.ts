import type { Mail, MailSender } from "@/functions/src/adapters/MailSender";

export function createFakeMailSender(): MailSender & { sentMails: Mail[] } {
  const sentMails: Mail[] = [];

  return {
    sentMails,
    sendMail(mail) {
      sentMails.push(mail);
      return Promise.resolve();
    },
  };
}
