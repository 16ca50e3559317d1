import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useDeferredValue } from "react";
import { NO_HEADER } from "./noHeader";
import TabBar from "./TabBar";
import { TABS } from "./tabTable";

const Tab = createBottomTabNavigator();

/** A tab's first drawing is its longest. Deferred, it is done in slices, and the tap shows at once. */
const InSlices = ({ children }) => useDeferredValue(true, false) && children;

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={NO_HEADER}>
      {TABS.map(({ name, Screen }, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={Screen}
          // The first tab is drawn whole behind the splash screen.
          layout={index === 0 ? undefined : ({ children }) => <InSlices>{children}</InSlices>}
        />
      ))}
    </Tab.Navigator>
  );
}
