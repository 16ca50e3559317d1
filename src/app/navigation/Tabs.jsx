import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import InSlices from "../../shared/components/layout/InSlices";
import { NO_HEADER } from "./noHeader";
import TabBar from "./TabBar";
import { TABS } from "./tabTable";

const Tab = createBottomTabNavigator();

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
