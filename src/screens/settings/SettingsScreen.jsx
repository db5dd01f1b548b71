import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNarrationSettings } from '../../hooks/useNarrationSettings';
import AppText from '../../ui/components/AppText';
import Screen from '../../ui/components/Screen';
import Section from '../../ui/components/Section';
import Skeleton from '../../ui/components/Skeleton';
import TopBar from '../../ui/components/TopBar';
import OfflineNotice from '../shared/OfflineNotice';
import QueryFallback from '../shared/QueryFallback';
import AccountSection from './AccountSection';
import SpeedCard from './SpeedCard';
import VoiceList from './VoiceList';

const SettingsScreen = ({ navigation }) => {
  const isOnline = useIsOnline();
  const accountQuery = useAccount();
  const account = accountQuery.data;
  const { voiceId, narrationSpeed, changeSettings } =
    useNarrationSettings(account);

  return (
    <Screen topBar={<TopBar title="Settings" onBack={navigation.goBack} />}>
      {account ? (
        <>
          <OfflineNotice message="Connect to change your settings." />
          <Section label="Narration voice · for new books">
            <VoiceList
              voiceId={voiceId}
              speed={narrationSpeed}
              isDisabled={!isOnline}
              onChange={id => changeSettings({ voiceId: id })}
            />
          </Section>
          <Section label="Narration speed">
            <SpeedCard
              speed={narrationSpeed}
              isDisabled={!isOnline}
              onChange={speed => changeSettings({ narrationSpeed: speed })}
            />
          </Section>
        </>
      ) : (
        <QueryFallback
          query={accountQuery}
          isCompact
          skeleton={
            <>
              <Skeleton height={202} />
              <Skeleton height={116} />
            </>
          }
        />
      )}
      <AccountSection account={account} />
      <AppText
        variant="small"
        color="textSecondary"
        isCentered
        style={styles.version}
      >
        Moonquill {version}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: { marginTop: 'auto' },
});

export default SettingsScreen;
