import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/app/TabBar';
import { useTabBarHeight } from '@/components/app/useTabBarHeight';

export default function TabsLayout() {
  const paddingBottom = useTabBarHeight();
  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        sceneStyle: route.name !== 'index' && { paddingBottom },
      })}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
