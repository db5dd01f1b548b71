import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import LaunchScreen from '../../screens/auth/LaunchScreen';
import { useServices } from '../contexts/ServicesContext';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';

const RootNavigator = () => {
  const { session } = useServices();
  const { status } = useSession();
  const isCacheRestoring = useIsRestoring();

  useEffect(() => {
    session.restore();
  }, [session]);

  if (status === 'restoring' || isCacheRestoring) {
    return <LaunchScreen />;
  }
  return status === 'signedIn' ? <MainNavigator /> : <AuthNavigator />;
};

export default RootNavigator;
