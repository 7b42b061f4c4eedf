/** What the server holds is what the accepted changes add up to, worked out here without its rules. */
export async function auditRecords(run) {
  const { events } = run.ledger;
  const pieces = piecesByStep(events);
  for (const { id } of run.parts) {
    const { quantity, steps, notes } = await run.asAdmin('GET', `/parts/${id}`);
    for (const { id: stepId, made, status } of steps) {
      const expected = Math.min(quantity, sum(pieces.get(stepId) ?? []));
      if (made !== expected)
        run.problems.push(`A step has ${made} pieces, and its changes add up to ${expected}`);
      if ((status === 'done') !== (made === quantity))
        run.problems.push(`A step is ${status} with ${made} of ${quantity} pieces`);
    }
    const shown = notes.map(({ id, resolvedAt }) => [id, resolvedAt !== null]);
    const added = events
      .filter(({ type, partId }) => type === 'addNote' && partId === id)
      .map(({ clientId }) => [clientId, events.some(({ noteId }) => noteId === clientId)]);
    if (shown.sort().join() !== added.sort().join())
      run.problems.push('A part’s notes aren’t those that were added');
  }

  const rows = (table) =>
    run.world.server.context.db.selectFrom(table).selectAll().where('teamId', '=', run.team.id).execute();
  const deltas = events.filter(({ type }) => type === 'adjustStock').map(({ delta }) => delta);
  const stock = deltas.reduce((total, delta) => total + delta, run.startingStock);
  const [{ onHand }] = await rows('inventoryItems');
  if (onHand !== stock) run.problems.push(`Stock is ${onHand}, and its taps add up to ${stock}`);
  if ((await rows('stockAdjustments')).length !== deltas.length + 1)
    run.problems.push('The stock history isn’t one row for each change');

  const completions = await rows('completions');
  for (const mark of events.filter(({ type }) => type === 'completeStep')) {
    const undosBefore = events.slice(0, events.indexOf(mark)).map(({ clientId }) => clientId);
    const wasUnseenRework = ({ stepId, round, undoId, undoneBy, doneBy }) =>
      stepId === mark.stepId &&
      round >= mark.undoCount &&
      undosBefore.includes(undoId) &&
      !mark.queuedUndoIds.includes(undoId) &&
      (undoneBy !== doneBy || undoneBy === mark.userId);
    if (completions.some(wasUnseenRework))
      run.problems.push(`Revived work that was sent back: ${JSON.stringify(mark)}`);
  }
}

const sum = (changes) => changes.reduce((total, { by }) => Math.max(0, total + by), 0);

function piecesByStep(events) {
  const quantities = new Map();
  const changesByStep = new Map();
  for (const event of events) {
    if (event.type === 'quantity') quantities.set(event.partId, event.quantity);
    if (!event.stepId) continue;
    const quantity = quantities.get(event.partId);
    const changes = changesByStep.get(event.stepId) ?? [];
    const made = Math.min(quantity, sum(changes));
    const wanted = {
      completeStep: event.quantity,
      countPieces: made + event.delta,
      remake: made - event.pieces,
    };
    const by = Math.max(0, Math.min(quantity, wanted[event.type])) - sum(changes);
    changesByStep.set(
      event.stepId,
      event.type === 'undoStep'
        ? changes.filter(({ id }) => id !== event.markId)
        : [...changes, { id: event.clientId, by }],
    );
  }
  return changesByStep;
}
