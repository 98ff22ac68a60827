import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type TestSmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;

/** Receives mail on loopback. */
export async function startSmtpServer(port: number) {
  const messagesByRecipient = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) messagesByRecipient.set(address, message);
      callback();
    },
  });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

  return {
    getLatestCode: (email: string) =>
      messagesByRecipient.get(email)?.match(/^Subject: (\d{8}) /m)?.[1],
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
