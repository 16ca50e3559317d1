import { Suspense, use } from "react";

// The animation libraries are nearly half of the app's code, so they load on demand. Keep this the
// only import(): what two of them share goes into a bundle that the web build loads at start-up.
let parts;
const loadParts = () => (parts ??= import("./parts"));

function onDemand(name) {
  function Loaded(props) {
    const Part = use(loadParts())[name];
    return <Part {...props} />;
  }
  return function OnDemand(props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

export const DraggableList = onDemand("DraggableList");
export const GestureRoot = onDemand("GestureRoot");
export const Sheet = onDemand("Sheet");
export const Swipeable = onDemand("Swipeable");
