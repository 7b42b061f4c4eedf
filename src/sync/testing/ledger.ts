/** Watches the server's write handlers, so that effects are counted where they happen and not in its replies. */
export class Ledger {
  /** Each change that was made, in order. A restore takes away those since its backup. */
  events = [];
  /** What each write's rule last ran on, by `clientId`. */
  found = new Map();
  private readonly originals = new Map();

  constructor({ writeHandlers }) {
    for (const handler of writeHandlers.values()) {
      const { load, save } = handler;
      this.originals.set(handler, { load, save });
      handler.load = async (tx, write, by) => {
        const loaded = await load(tx, write, by);
        this.found.set(write.clientId, loaded.subject);
        return loaded;
      };
      handler.save = async (tx, changed, made) => {
        const refusal = await save(tx, changed, made);
        const { write, at, author, subject } = made;
        const context = {
          at,
          userId: author.userId,
          partId: subject.part?.id,
          markId: subject.history?.markId,
        };
        if (!refusal) this.events.push({ ...context, ...write });
        return refusal;
      };
    }
  }

  effectsOf(clientId) {
    return this.events.filter((event) => event.clientId === clientId);
  }

  close() {
    for (const [handler, original] of this.originals) Object.assign(handler, original);
  }
}
