import { execFileSync } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";

import { SMTPServer, type SMTPServerOptions } from "smtp-server";

import { LOOPBACK_HOST } from "@/dev/emulators";
import { createSmtpMailSender, type SmtpSettings } from "@/functions/src/adapters/createSmtpMailSender";

const MAIL = { to: "user+dates@example.com", subject: "Your Candlelit code", text: "123456 is your Candlelit code." };

/** Returns a private key and its self-signed certificate for the loopback address, as one PEM string. */
function createCertificate() {
  const command = `req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 -subj /CN=test -addext subjectAltName=IP:${LOOPBACK_HOST}`;
  return execFileSync("openssl", command.split(" "), { encoding: "utf8", stdio: "pipe" });
}

const certificatePem = createCertificate();
let smtpServer: SMTPServer;

async function startServer(serverOptions: SMTPServerOptions = {}, settings: Partial<SmtpSettings> = {}) {
  const receivedMails: { recipients: string[]; isSecure: boolean; content: string }[] = [];
  const receivedPasswords: unknown[] = [];
  smtpServer = new SMTPServer({
    key: certificatePem,
    cert: certificatePem,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, respond) {
      receivedPasswords.push(password);
      respond(password === "secret" ? null : new Error("Invalid password"), { user: username });
    },
    async onData(stream, { envelope, secure }, respond) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receivedMails.push({ recipients, isSecure: secure, content: await readText(stream) });
      respond();
    },
    ...serverOptions,
  });
  // A client that refuses the certificate resets the connection, which the server emits as an error.
  smtpServer.on("error", () => undefined);
  const socketServer = smtpServer.listen(0, LOOPBACK_HOST);
  await once(socketServer, "listening");

  const mailSender = createSmtpMailSender({
    host: LOOPBACK_HOST,
    port: (socketServer.address() as AddressInfo).port,
    user: "candlelit",
    password: "secret",
    from: "Candlelit <hello@example.com>",
    caCertificate: certificatePem,
    ...settings,
  });
  return { mailSender, receivedMails, receivedPasswords };
}

afterEach(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

describe("createSmtpMailSender", () => {
  it("delivers the mail over TLS to exactly its recipient", async () => {
    const { mailSender, receivedMails } = await startServer();

    await mailSender.sendMail(MAIL);

    expect(receivedMails).toEqual([
      { recipients: ["user+dates@example.com"], isSecure: true, content: expect.stringContaining(MAIL.text) },
    ]);
  });

  it("sends no password to a server that does not offer TLS", async () => {
    const { mailSender, receivedPasswords } = await startServer({
      disabledCommands: ["STARTTLS"],
      allowInsecureAuth: true,
    });

    await expect(mailSender.sendMail(MAIL)).rejects.toMatchObject({ code: "ETLS" });
    expect(receivedPasswords).toEqual([]);
  });

  it("rejects an untrusted certificate", async () => {
    const { mailSender } = await startServer({}, { caCertificate: undefined });

    await expect(mailSender.sendMail(MAIL)).rejects.toMatchObject({ message: expect.stringMatching(/self.signed/) });
  });

  it("rejects if the server refuses the password", async () => {
    const { mailSender } = await startServer({}, { password: "wrong" });

    await expect(mailSender.sendMail(MAIL)).rejects.toMatchObject({ code: "EAUTH" });
  });

  it("rejects if the server refuses the recipient", async () => {
    const { mailSender } = await startServer({
      onRcptTo: (_address, _session, respond) => respond(new Error("No mailbox")),
    });

    await expect(mailSender.sendMail(MAIL)).rejects.toMatchObject({ code: "EENVELOPE" });
  });

  it.each(["onConnect", "onRcptTo"])("times out if the server hangs in %s", async (handlerName) => {
    const { mailSender } = await startServer({ [handlerName]: () => undefined }, { timeoutMs: 500 });

    await expect(mailSender.sendMail(MAIL)).rejects.toMatchObject({ code: "ETIMEDOUT" });
  });
});
