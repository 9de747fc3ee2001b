import { standIn } from './engine';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.activityState === 0;

/** A view and all inside it. */
const within = (view) => [view, ...view.children.flatMap(within)];

/** The same, without what a user cannot reach. A stack shows only its last screen. */
const shownWithin = (view) =>
  isHidden(view)
    ? []
    : [view, ...view.children.slice(view.type === 'RNSScreenStack' ? -1 : 0).flatMap(shownWithin)];

export const textOf = (view) =>
  shownWithin(view)
    .filter(({ type }) => type === 'RCTRawText')
    .map(({ props }) => props.text)
    .join('\n');

/** Stands where Fabric does, and keeps the views that React commits with the props that a phone would get. */
export function installViews({ global, task }) {
  const root = { props: {}, children: [] };
  const laidOut = new Set();
  let dispatch;
  const send = (view, event, details = {}) => dispatch(view.handle, event, { target: view.tag, ...details });

  /** Nothing is measured here: every view is told that it fills the screen. */
  function layOut() {
    for (const view of within(root).filter(({ tag }) => !laidOut.has(tag))) {
      laidOut.add(view.tag);
      if (view.props.onLayout) send(view, 'topLayout', { layout: SCREEN });
      if (view.type === 'RNCSafeAreaProvider')
        send(view, 'topInsetsChange', { frame: SCREEN, insets: { top: 47, right: 0, bottom: 34, left: 0 } });
    }
  }

  // The worklets library knows a native object by its claim to have every property.
  const native = (view) => new Proxy(view, { has: () => true });
  const clone = ({ tag, type, handle, props }, changes, children) =>
    native({ tag, type, handle, props: { ...props, ...changes }, children: [...children] });
  global.__nativeComponentRegistry__hasComponent = () => true;
  global.RN$LegacyInterop_UIManager_getConstants = () => ({});
  global.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => null;
  global.nativeFabricUIManager = standIn({
    createNode: (tag, type, _root, props, handle) => clone({ tag, type, handle, props }, {}, []),
    cloneNodeWithNewProps: (view, changes) => clone(view, changes, view.children),
    cloneNodeWithNewChildren: (view) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, changes) => clone(view, changes, []),
    appendChild(view, child) {
      // Only a development build checks this.
      if (child.type === 'RCTRawText' && !/Text/.test(view.type))
        throw new Error(`The text "${child.props.text}" is outside a <Text>`);
      view.children.push(child);
    },
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_root, children) {
      root.children = children;
      setImmediate(task(layOut));
    },
    registerEventHandler: (handler) => (dispatch = handler),
  });
  return { send, all: () => within(root), shown: () => shownWithin(root), text: () => textOf(root) };
}
