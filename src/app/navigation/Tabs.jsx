import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NO_HEADER } from "./noHeader";
import TabBar from "./TabBar";
import { TABS } from "./tabTable";

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={NO_HEADER}>
      {TABS.map(({ name, getScreen }) => (
        <Tab.Screen key={name} name={name} getComponent={getScreen} />
      ))}
    </Tab.Navigator>
  );
}
