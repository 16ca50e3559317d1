import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { awaitScreen } from "./deferred";
import { NO_HEADER } from "./noHeader";
import TabBar from "./TabBar";
import { TABS } from "./tabTable";

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={NO_HEADER}
      screenLayout={awaitScreen}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
