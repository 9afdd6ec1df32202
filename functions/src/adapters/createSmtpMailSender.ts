import { SECOND_MS } from "../../../domain/time";
import type { MailSender } from "./MailSender";

const IMPLICIT_TLS_PORT = 465;

// Below the app's 15-second timeout, so that the user learns that the send failed.
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmtpSettings {
  host: string;
  /** 465 uses implicit TLS. On any other port the server must offer STARTTLS. */
  port: number;
  user: string;
  password: string;
  /** The From header, such as `Candlelit <hello@example.com>`. */
  from: string;
  /** The PEM certificate of a private certificate authority, trusted in place of the system's. */
  caCertificate?: string;
  /** For the DNS lookup, the connection and each reply. */
  timeoutMs?: number;
}

export function createSmtpMailSender(settings: SmtpSettings): MailSender {
  const { host, port, user, password, from, caCertificate, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;

  return {
    async sendMail({ to, subject, text }) {
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        host,
        port,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: true,
        tls: { ca: caCertificate },
        auth: { user, pass: password },
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      // An address object is one recipient, whereas a string is parsed as a list.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
