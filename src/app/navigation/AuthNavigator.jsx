import CodeScreen from '../../screens/auth/CodeScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import AppStack, { Stack } from './AppStack';

const AuthNavigator = () => (
  <AppStack initialRouteName="Welcome">
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </AppStack>
);

export default AuthNavigator;
