import { nativeModule } from "./nativeModule.js";

/**
 * The native half of React Native's renderer. It keeps a tree of views, each `{tag, type, props,
 * children, handle}`, and lays nothing out.
 */
export function createRenderer(global) {
  // To the app a node is an empty object, as on a phone; the animation library copies all it sees.
  const views = new WeakMap();
  function nodeFor(view) {
    const node = new global.Object();
    views.set(node, view);
    return node;
  }
  function clone(node, props, children) {
    const view = views.get(node);
    return nodeFor({
      ...view,
      props: { ...view.props, ...props },
      children: children ?? [...view.children],
    });
  }

  let dispatch;
  const screen = {
    roots: [],
    /** `[name, ...arguments]` of each command that was sent to a view. */
    commands: [],
    send: (view, name, event) => dispatch(view.handle, name, { target: view.tag, ...event }),
  };
  const uiManager = nativeModule({
    createNode: (tag, type, _rootTag, props, handle) =>
      nodeFor({ tag, type, props: props ?? {}, handle, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, props),
    cloneNodeWithNewChildren: (node) => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => views.get(parent).children.push(views.get(child)),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(views.get(child)),
    completeRoot: (_rootTag, set) => (screen.roots = set),
    registerEventHandler: (handler) => (dispatch = handler),
    dispatchCommand: (_node, name, args) => screen.commands.push([name, ...args]),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  });
  return { screen, uiManager };
}

/** `views` and all below them, in reading order, but for those that `isHidden` and all below those. */
export const viewsUnder = (views, isHidden) =>
  views.flatMap((view) => (isHidden?.(view) ? [] : [view, ...viewsUnder(view.children, isHidden)]));

export const textOf = (views) =>
  viewsUnder(views)
    .map(({ type, props }) => (type === "RCTRawText" ? props.text : type === "RCTText" ? "\n" : ""))
    .join("")
    .trim();
