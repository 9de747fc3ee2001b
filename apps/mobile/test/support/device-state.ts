/** Held outside the module registry, so that it outlives a restart of the app as a phone's state does. */
const states = (globalThis.deviceStates ??= new Map());

/** A device fake's state, which is back at `initial()` for every test. */
export function deviceState(name, initial) {
  if (!states.has(name)) states.set(name, { initial, state: initial() });
  return states.get(name).state;
}

export function resetDevice() {
  for (const { initial, state } of states.values()) {
    for (const key of Object.keys(state)) delete state[key];
    Object.assign(state, initial());
  }
}
