import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import layout from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';
import { useReducedMotion } from '../contexts/ReducedMotionContext';

export const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.backgroundTop },
};

/** A stack of `Stack.Screen` children with the app's theme and transitions. */
const AppStack = ({ initialRouteName, children }) => {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          cardStyle: layout.fill,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppStack;
