import { useState } from 'react';
import { useCast } from '../../hooks/useCast';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useBackgroundPurchases } from '../../hooks/usePurchases';
import LaunchScreen from '../../screens/auth/LaunchScreen';
import OnboardingScreen from '../../screens/auth/OnboardingScreen';
import StartingCreditsScreen from '../../screens/auth/StartingCreditsScreen';
import AdjustLookScreen from '../../screens/cast/AdjustLookScreen';
import CastFormScreen from '../../screens/cast/CastFormScreen';
import CastScreen from '../../screens/cast/CastScreen';
import GeneratingScreen from '../../screens/create/GeneratingScreen';
import IdeaScreen from '../../screens/create/IdeaScreen';
import OutlineScreen from '../../screens/create/OutlineScreen';
import CreditsScreen from '../../screens/credits/CreditsScreen';
import LibraryScreen from '../../screens/library/LibraryScreen';
import ReaderScreen from '../../screens/reader/ReaderScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import { AdultCheckProvider } from '../contexts/AdultCheckContext';
import AppStack, { Stack } from './AppStack';

/** Returns null until the cast is known. A cached empty cast waits for its refetch. */
const getInitialRouteName = ({ data: cast, isFetching }) => {
  if (cast?.length > 0) {
    return 'Library';
  }
  return cast && !isFetching ? 'Onboarding' : null;
};

/** The screens of a signed-in account. */
const MainNavigator = () => {
  const castQuery = useCast();
  useBackgroundPurchases();
  useLiveUpdates();

  // Chosen once, so that deleting the last cast member does not interrupt with Onboarding.
  const [initialRouteName, setInitialRouteName] = useState(null);
  if (initialRouteName === null) {
    const routeName = getInitialRouteName(castQuery);
    if (routeName !== null) {
      setInitialRouteName(routeName);
    }
    return <LaunchScreen query={castQuery} />;
  }

  return (
    <AdultCheckProvider>
      <AppStack initialRouteName={initialRouteName}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen
          name="StartingCredits"
          component={StartingCreditsScreen}
        />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Idea" component={IdeaScreen} />
        <Stack.Screen name="Outline" component={OutlineScreen} />
        <Stack.Screen name="Generating" component={GeneratingScreen} />
        <Stack.Screen
          name="Reader"
          component={ReaderScreen}
          // The swipe-back gesture would compete with turning pages.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Cast" component={CastScreen} />
        <Stack.Screen name="CastForm" component={CastFormScreen} />
        <Stack.Screen name="AdjustLook" component={AdjustLookScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </AppStack>
    </AdultCheckProvider>
  );
};

export default MainNavigator;
