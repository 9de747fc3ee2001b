import { setImmediate as breathe } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createWorld } from '../support/lock-world';

const SEQUENCES = process.env.LONG_RUN ? 10_000 : 2000;
const STEPS = 36;
const MINUTE = 60_000;
const CODES = ['2580', '7391'];

function seeded(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Plays one sequence against a judge that keeps its own books, and gives the rules that were broken. */
async function play(seed, seen) {
  const random = seeded(seed);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const note = (event) => (seen[event] = (seen[event] ?? 0) + 1);
  const broken = [];
  const must = (holds, rule) => holds || broken.push(rule);
  let entitled = false;
  let wrong = 0;
  let wipeAsked = false;
  let proofs = 0;
  let attendedAt = 0;
  const proved = (how) => {
    note(how);
    [entitled, wrong, attendedAt] = [true, 0, world.steady];
    if (how !== 'password') proofs++;
  };
  const storedCode = () => world.disk.passcode?.passcodeHash.slice(-4);

  const world = createWorld(
    {
      session(session) {
        entitled = false;
        if (session.status === 'unavailable') note('unavailable');
        if (!session.byPassword) return;
        proved('password');
        if (world.disk.drafts) note('unsent work returned');
        must([undefined, session.userId].includes(world.disk.drafts), "another user's unsent work");
        wipeAsked = false;
      },
      lock({ phase, presence, inDoubt }) {
        if (['open', 'setup', 'offer'].includes(phase) && presence === 'active' && !inDoubt)
          must(entitled, `${phase} without a passcode or biometric`);
      },
      guess(passcode) {
        must(wrong < 5, 'a sixth guess');
        must(world.disk.passcode?.failedAttempts > wrong, 'a guess checked before it was saved');
        if (passcode === storedCode()) proved('passcode');
        else if (++wrong === 5) note('lockout');
      },
      recognised() {
        proved('biometric');
        // A guess that is checked in this same turn came before it.
        void breathe().then(() => (wrong = 0));
      },
      erasing() {
        const { storageKey, userId, passcode } = world.disk;
        const whole = storageKey && userId && passcode && world.marker?.wiping === false;
        // A fifth try counts from the moment it is typed, even if it is cut short.
        const spent = passcode?.failedAttempts >= 4 && lastTryTyped;
        must(
          !whole || wipeAsked || spent || world.app.lock.phase === 'setup' || inSetup,
          'a wipe for no reason',
        );
        wipeAsked = true;
      },
    },
    seed % 2 === 0,
  );
  let lastTryTyped = false;
  let inSetup = false;

  const lock = () => world.app.lockMachine;
  const session = () => world.app.sessionMachine;
  const isSettingUp = () => ['setup', 'idle', 'unavailable'].includes(world.app.lock.phase);
  const type = (digits) => {
    if (world.app.lock.attemptsLeft <= 1 || world.disk.passcode?.failedAttempts >= 4) lastTryTyped = true;
    for (const digit of digits) void lock().press(digit);
  };
  const signIn = (userId) => {
    if (world.app.session?.status !== 'signedOut') return;
    if (userId !== world.disk.userId) wipeAsked = true;
    void session().begin({ userId, accessToken: 'access', refreshToken: 'refresh' });
  };
  const kill = () => {
    if (world.app.calls.length > 0) note('killed at a storage call');
    entitled = inSetup = false;
    world.launch();
  };

  /** Lets up to `count` storage calls through, each failing with the given chance. */
  async function runStorage(count = Infinity, failureRate = 0) {
    await breathe();
    for (let done = 0; done < count && world.app.calls.length > 0; done++) {
      world.app.calls.shift()(random() >= failureRate);
      if (world.app.calls.length === 0) await breathe();
    }
  }

  function goAway() {
    const limit = world.app.lock.delay * MINUTE;
    const [awake, asleep] = [pick([0, 1000, MINUTE, 5 * MINUTE]), pick([0, 0, MINUTE - 1, 5 * MINUTE])];
    const setBack = pick([0, 0, 0, asleep && asleep - 5000, 600 * MINUTE]);
    void lock().setPresence('inactive');
    void lock().setPresence('background');
    world.steady += awake;
    world.wall += awake + asleep - setBack;
    world.bank += awake + asleep;
    attendedAt = world.steady;
    if (awake + asleep >= limit || setBack > asleep) {
      note(awake + asleep - setBack < limit && setBack < asleep ? 'a hidden sleep' : 'overdue');
      entitled = false;
    }
    if (!entitled || asleep > 0) inSetup ||= isSettingUp();
    void lock().setPresence('active');
    void session().resume();
    void lock().autoPrompt();
  }

  function leaveUntouched() {
    const length = pick([MINUTE - 1, MINUTE, 5 * MINUTE, 15 * MINUTE]);
    for (const clock of ['wall', 'steady', 'bank']) world[clock] += length;
    const minutes = world.use.absorbed ? 15 : world.app.lock.delay;
    const isOverdue = world.steady - Math.max(attendedAt, world.use.lastAt) >= minutes * MINUTE;
    const { phase } = world.app.lock;
    if (isOverdue) {
      if (phase === 'open') note('untouched');
      entitled = false;
      inSetup ||= isSettingUp();
    }
    void lock().checkIdle();
    if (phase === 'open') must((world.app.lock.phase !== 'open') === isOverdue, 'a wrong idle lock');
  }

  async function confirm() {
    const [before, app] = [proofs, world.app];
    if (!(await lock().confirm({ action: 'Pay', why: 'New payee' })) || world.app !== app) return;
    note('confirmed');
    must(proofs > before, 'confirmed without a passcode or biometric');
  }

  const answerFromBank = () => world.app.questions.shift()?.(random() < 0.7);
  const wrongCode = () => type('1111');
  const rightCode = () => type(storedCode() ?? CODES[0]);
  const answerPrompt = () => world.app.prompts.shift()?.(random() < 0.6);
  const moves = [
    ...Array(pick([3, 14])).fill(wrongCode),
    ...Array(pick([1, 4])).fill(rightCode),
    ...[kill, kill, goAway, goAway, answerPrompt, answerPrompt],
    ...[confirm, confirm, leaveUntouched, answerFromBank],
    () => (world.use = { lastAt: pick([world.steady, world.use.lastAt]), absorbed: random() < 0.5 }),
    () => type(pick([...'0123456789'])),
    () => lock().erase(),
    () => type(pick(CODES).repeat(2)),
    () => signIn(pick(['ann', 'ann', 'bob'])),
    () => lock().answerOffer(random() < 0.7),
    () => lock().promptBiometrics(),
    () => lock().startTask(pick(['changePasscode', 'enableBiometrics'])),
    () => lock().leaveTask(),
    () => lock().setDelay(pick([1, 5])),
    () => Promise.all([session().resume(), lock().resume()]),
    () => {
      if (world.app.lock.phase === 'open') entitled = false;
      return lock().lockNow();
    },
    () =>
      pick([
        () => world.enrolment++,
        () => session().lapse(),
        () => lock().disableBiometrics(),
        () => session().rotate({ userId: 'ann', accessToken: 'next', refreshToken: 'next' }),
        () => ((wipeAsked = true), session().signOut()),
        () => ((wipeAsked = true), session().signOut('credentialsChanged')),
      ])(),
  ];

  // Most sequences start from a phone that is set up, since chance alone seldom gets that far.
  world.launch();
  const setUp = [
    () => signIn('ann'),
    () => (type('25802580'), random() < 0.7 && world.app.saveDraft('ann')),
    () => lock().answerOffer(true),
    answerPrompt,
    kill,
  ];
  for (const move of setUp.slice(0, pick([1, 5, 5, 4]))) {
    await runStorage();
    void move();
  }
  const failureRate = pick([0, 0.05, 0.3]);
  for (let step = 0; step < STEPS; step++) {
    await runStorage(pick([0, 1, 2, 3, Infinity, Infinity, Infinity, Infinity]), failureRate);
    void pick(moves)();
  }

  await runStorage(pick([0, 2]));
  kill();
  await runStorage();
  must(wrong < 5 || world.app.session.status === 'signedOut', 'no wipe after five wrong codes');
  if (world.app.session.status === 'signedOut' && world.app.session.reason !== 'expired')
    must(!world.disk.cache && !world.disk.passcode && !world.disk.refreshToken, 'a wipe left unfinished');
  return broken;
}

test(
  `${SEQUENCES} random sequences show no data unproved, confirm nothing unproved, and give no sixth guess`,
  { timeout: 300_000 },
  async () => {
    const seen = {};
    for (let seed = 1; seed <= SEQUENCES; seed++) {
      const broken = await play(seed, seen);
      if (broken.length > 0) expect.fail(`Seed ${seed}: ${broken.join(', ')}`);
    }
    // The sequences must reach the corners that the rules are about.
    const corners = [
      'password',
      'passcode',
      'biometric',
      'lockout',
      'overdue',
      'a hidden sleep',
      'untouched',
      'confirmed',
      'unavailable',
      'killed at a storage call',
    ];
    for (const corner of corners) expect(seen[corner], corner).toBeGreaterThan(SEQUENCES / 25);
    expect(seen['unsent work returned']).toBeGreaterThan(SEQUENCES / 100);
  },
);
