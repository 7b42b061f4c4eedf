import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startMailbox() {
  const received = [];
  let delivered = () => {};
  let taken = 0;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, accept) {
      const quotedPrintable = Buffer.concat(await stream.toArray()).toString();
      const text = quotedPrintable.replaceAll('=\r\n', '').replaceAll('=3D', '=');
      const link = /^http\S+/m.exec(text)[0];
      const token = new URL(link).searchParams.get('token');
      received.push({ to: envelope.rcptTo.map(({ address }) => address), text, link, token });
      accept();
      delivered();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as any).port}`,
    received,
    /** The oldest mail that hasn't been taken yet, once it has come. */
    async next() {
      while (received.length <= taken) await new Promise<void>((resolve) => (delivered = resolve));
      return received[taken++];
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
