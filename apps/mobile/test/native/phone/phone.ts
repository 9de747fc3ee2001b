import { expect, vi } from 'vitest';
import { installCoreModules } from './core-modules';
import { createEngine } from './engine';
import { installExpoModules } from './expo-modules';
import { installViews, textOf } from './views';

const PATIENCE = { timeout: 30_000, interval: 20 };
const TAPPABLE = ['button', 'tab', 'link', 'radio'];

const matches = (name, text) => (typeof name === 'string' ? text.startsWith(name) : name.test(text));

/** What a screen reader calls a view. An icon is a letter of a private font. */
const nameOf = (view) =>
  view.props.accessibilityLabel ??
  textOf(view)
    .replace(/\p{Co}/gu, '')
    .trim();

/** Runs a release bundle that was built with `config`, and sends its requests to `bankUrl`. */
export function startPhone({ platform, bundle, config, bankUrl }) {
  const errors = [];
  const spoken = [];
  const engine = createEngine((error) => errors.push(error?.stack ?? error));
  const views = installViews(engine);
  function request(url, options) {
    const { origin, pathname, search } = new URL(url);
    if (origin !== config.extra.apiUrl) errors.push(`A request was meant for ${origin}`);
    return fetch(bankUrl + pathname + search, options);
  }
  installCoreModules(engine, { platform, request, spoken });
  installExpoModules(engine, config);
  engine.run(bundle, `${platform}.bundle`);
  expect(errors).toEqual([]);
  engine.global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  /** Waits for what `find` gives. An error or a warning in the app fails the wait. */
  async function until(wanted, find) {
    const found = await vi.waitUntil(() => errors.length > 0 || find(), PATIENCE).catch(() => undefined);
    expect(errors.splice(0)).toEqual([]);
    if (!found) throw new Error(`There is no ${wanted} on this screen:\n${views.text()}`);
    return found;
  }
  const named = (name, isKind) =>
    until(name, () => views.shown().find((view) => isKind(view) && matches(name, nameOf(view))));
  const isTappable = ({ props }) => TAPPABLE.includes(props.role) && !props.accessibilityState?.disabled;
  const isField = ({ type }) => /TextInput/.test(type);
  const tap = async (name) => views.send(await named(name, isTappable), 'topClick');

  return {
    tap,
    /** Waits until a screen reader has been told to say this. */
    hears: (text) => until(`spoken ${text}`, () => spoken.some((said) => matches(text, said))),
    sees: (text) =>
      until(text, () =>
        views
          .text()
          .split('\n')
          .some((line) => matches(text, line)),
      ),
    type: async (label, text) =>
      views.send(await named(label, isField), 'topChange', { text, eventCount: 1 }),
    holds: (type) => until(type, () => views.shown().some((view) => view.type === type)),
    /** The props of each field that takes the focus by itself, seen or not. */
    focusedFields: () =>
      views
        .all()
        .filter((view) => isField(view) && view.props.autoFocus)
        .map(({ props }) => props),
    stop: engine.stop,
  };
}
