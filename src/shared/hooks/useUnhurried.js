import { startTransition, useEffect, useState } from "react";
import { shallow } from "zustand/shallow";

/**
 * A store's state, for changes that redraw a whole screen: React then draws in slices, which it
 * never does for a store's own hook. `store` is `{subscribe, getState}`, and must stay the same.
 */
export function useUnhurried(store) {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    let last = null;
    const follow = () => {
      const next = store.getState();
      if (shallow(last, next)) return;
      last = next;
      startTransition(() => setState((shown) => (shallow(shown, next) ? shown : next)));
    };
    follow();
    return store.subscribe(follow);
  }, [store]);
  return state;
}
