import { nativeModule } from "./nativeModule.js";

/** One native view. Its fields are private, since libraries copy whatever they can see of one. */
class View {
  #fields;

  constructor(fields) {
    this.#fields = fields;
  }

  get tag() {
    return this.#fields.tag;
  }

  get type() {
    return this.#fields.type;
  }

  get props() {
    return this.#fields.props;
  }

  get children() {
    return this.#fields.children;
  }

  /** React's own object for this view, which events are addressed to. */
  get handle() {
    return this.#fields.handle;
  }

  with({ props, children = [...this.children] }) {
    return new View({ ...this.#fields, children, props: { ...this.props, ...props } });
  }
}

/** The native half of React Native's renderer: it keeps the tree of views, and lays nothing out. */
export function createRenderer() {
  let dispatch;
  const screen = {
    roots: [],
    /** `[name, ...arguments]` of each command that was sent to a view. */
    commands: [],
    send: (view, name, event) => dispatch(view.handle, name, { target: view.tag, ...event }),
  };
  const uiManager = nativeModule({
    createNode: (tag, type, _rootTag, props, handle) =>
      new View({ tag, type, props: props ?? {}, handle, children: [] }),
    cloneNodeWithNewProps: (view, props) => view.with({ props }),
    cloneNodeWithNewChildren: (view) => view.with({ children: [] }),
    cloneNodeWithNewChildrenAndProps: (view, props) => view.with({ props, children: [] }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_rootTag, set) => (screen.roots = set),
    registerEventHandler: (handler) => (dispatch = handler),
    dispatchCommand: (_view, name, args) => screen.commands.push([name, ...args]),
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
