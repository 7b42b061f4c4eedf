/** Each tap has one effect or one notice, or asked for what its author had already brought about. */
export async function auditTaps(run) {
  const { ledger, world, team } = run;
  const rows = await world.server.context.db
    .selectFrom('writeOutcomes')
    .selectAll()
    .where('teamId', '=', team.id)
    .execute();
  const outcomes = new Map<string, any>(rows.map((outcome) => [outcome.clientId, outcome]));
  const noticed = new Set(run.dismissed);
  for (const { state } of run.devices) {
    if (state.waiting.length > 0) run.problems.push(`${state.waiting.length} writes never left a queue`);
    for (const { write } of state.notices) noticed.add(write?.clientId);
  }

  const notifications = await world.server.context.db
    .selectFrom('notifications')
    .select('userId')
    .where('teamId', '=', team.id)
    .where('message', 'like', '%couldn’t be put back%')
    .execute();
  /** A held write that is then refused has a notification for its notice. Each stands for one write. */
  function claimNotification({ write, device }) {
    const index = notifications.findIndex(({ userId }) => userId === device.person.id);
    if (index < 0 || !outcomes.get(write.clientId)?.cause) return false;
    notifications.splice(index, 1);
    return 'notices';
  }

  for (const tap of run.taps.values()) {
    const { write } = tap;
    const effects = ledger.effectsOf(write.clientId);
    const notices = Number(noticed.has(write.clientId));
    const verdict =
      effects.length + notices === 0
        ? excuse(run, tap, outcomes.get(write.clientId)) || claimNotification(tap)
        : effects.length + notices === 1 && (notices ? 'notices' : 'effects');
    run.count('taps');
    if (verdict) run.count(verdict);
    else run.problems.push(`${effects.length} effects and ${notices} notices: ${JSON.stringify(write)}`);

    for (const effect of effects) {
      if (effect.firstDatedAt) run.count('resentEffects');
      const fault = faultIn(effect, tap, run, outcomes);
      if (fault) run.problems.push(`${fault}: ${JSON.stringify(write)}`);
    }
  }

  if (ledger.events.some(({ clientId }) => clientId && !run.taps.has(clientId)))
    run.problems.push('An effect has no tap');
  for (const { acknowledged = [] } of run.devices) {
    const versions = acknowledged.map((clientId) => outcomes.get(clientId)?.version);
    if (versions.some((version, index) => version < versions[index - 1]))
      run.problems.push(`Taps landed out of order: ${versions}`);
  }
}

/** Why a tap needs neither an effect nor a notice of its own, or nothing when it has been lost. */
function excuse({ ledger, taps }, { write, device }, outcome) {
  const { type, clientId } = write;
  const userId = device.person.id;
  const found = ledger.found.get(clientId);
  if (outcome?.status !== 200) {
    const undoneThere = (other) =>
      other.write.completionId === clientId && other.device.queueDisk === device.queueDisk;
    return [...taps.values()].some(undoneThere) && 'takenBackBeforeRefusal';
  }
  if (type === 'undoStep') {
    const markId = found?.history.markId ?? write.completionId;
    if (ledger.effectsOf(markId).length === 0) return 'undosOfRefusedMarks';
    return ledger.events.some((event) => event.markId === markId) && 'sharedEffects';
  }
  if (type === 'resolveNote') {
    const isResolved = ledger.events.some(({ noteId }) => noteId === write.noteId);
    return (isResolved || ledger.effectsOf(write.noteId).length === 0) && 'sharedEffects';
  }
  if (!found?.step) return false;
  const { step, part } = found;
  if (write.delta < 0) return step.made === 0 && 'sharedEffects';
  const hasEnough = step.made >= Math.min(part.quantity, write.quantity ?? Infinity);
  return hasEnough && step.counts.some((count) => count.userId === userId) && 'sharedEffects';
}

function faultIn(effect, { write, device }, { ledger, world }, outcomes) {
  const datedAt = Date.parse(effect.at);
  if (datedAt < Date.parse(write.tappedAt) - device.skewMs || datedAt > world.clock.now)
    return 'Dated by the wrong clock';
  if (effect.firstDatedAt && effect.at !== effect.firstDatedAt) return 'Dated by its resending';
  if (write.type !== 'undoStep') return false;
  const joinedId = outcomes.get(write.completionId)?.completionId;
  return ![write.completionId, joinedId].includes(effect.markId) && 'Undid another mark';
}
