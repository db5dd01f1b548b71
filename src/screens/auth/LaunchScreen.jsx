import { ActivityIndicator, StyleSheet } from 'react-native';
import Mark from '../../ui/components/Mark';
import Screen from '../../ui/components/Screen';
import layout from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';
import QueryFallback from '../shared/QueryFallback';

/** Shown until the first screen is known. `query` is the request that decides it, if any. */
const LaunchScreen = ({ query }) => {
  const mark = <Mark size={128} />;
  return (
    <Screen contentStyle={layout.centered}>
      {query ? (
        <QueryFallback
          query={query}
          skeleton={
            <>
              {mark}
              <ActivityIndicator color={colors.accent} style={styles.spinner} />
            </>
          }
        />
      ) : (
        mark
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: 152, alignSelf: 'center' },
});

export default LaunchScreen;
