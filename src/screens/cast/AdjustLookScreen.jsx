import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToast } from '../../app/contexts/ToastContext';
import {
  useAppearanceOptions,
  useCastMember,
  useUpdateCastMember,
} from '../../hooks/useCast';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../../ui/components/Button';
import Chip from '../../ui/components/Chip';
import Screen from '../../ui/components/Screen';
import Section from '../../ui/components/Section';
import Skeleton from '../../ui/components/Skeleton';
import TopBar from '../../ui/components/TopBar';
import layout from '../../ui/stylesheets/layout';
import { colors, radii, shadows, spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import OfflineNotice from '../shared/OfflineNotice';
import QueryFallback from '../shared/QueryFallback';
import CastPortrait from './CastPortrait';
import PortraitFailureNotice from './PortraitFailureNotice';
import SwatchGroup from './SwatchGroup';

const MAX_PORTRAIT_SIZE = 180;

const EXTRA_LABELS = {
  hasGlasses: 'Glasses',
  hasFreckles: 'Freckles',
  hasBeard: 'Beard',
  hasWheelchair: 'Wheelchair',
};

const SKELETON = [0, 1, 2].map(index => <Skeleton key={index} height={72} />);

/** Changes the appearance of the member with the route parameter `castId`. Each tap is saved. */
const AdjustLookScreen = ({ navigation, route }) => {
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const member = useCastMember(route.params.castId);
  const optionsQuery = useAppearanceOptions(member);
  const update = useUpdateCastMember();
  const [choices, setChoices] = useState({});
  const appearance = { ...member.appearance, ...choices };

  const chooseValue = async (fieldName, value) => {
    setChoices(current => ({ ...current, [fieldName]: value }));
    try {
      await update.mutateAsync({
        castId: member.id,
        changes: { appearance: { [fieldName]: value } },
      });
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      // A later choice for the same field is still on its way, and stays selected.
      setChoices(current => {
        const { [fieldName]: latestValue, ...otherChoices } = current;
        return latestValue === value ? otherChoices : current;
      });
    }
  };

  const acceptLook = () => {
    // Any `appearance`, even an empty one, clears `isFaceMissing`.
    if (member.isFaceMissing) {
      update.mutate({ castId: member.id, changes: { appearance: {} } });
    }
    navigation.goBack();
  };

  return (
    <Screen
      // The portrait stays in view while the swatches scroll.
      topBar={
        <>
          <TopBar title="Adjust look" onBack={navigation.goBack} />
          <View style={styles.portrait}>
            <CastPortrait
              member={member}
              size={Math.min(MAX_PORTRAIT_SIZE, Math.round(height * 0.18))}
              isBusy={update.isPending}
            />
          </View>
        </>
      }
      footer={
        <>
          <OfflineNotice message="Connect to change the look." />
          <PortraitFailureNotice member={member} />
          <Button label="Done" onPress={acceptLook} />
        </>
      }
    >
      {optionsQuery.data?.map(({ field, choices: fieldChoices }) => (
        <SwatchGroup
          key={field}
          fieldName={field}
          choices={fieldChoices}
          value={appearance[field]}
          isDisabled={!isOnline}
          onChange={value => chooseValue(field, value)}
        />
      )) ?? (
        <QueryFallback query={optionsQuery} skeleton={SKELETON} isCompact />
      )}
      {member.role !== 'pet' && (
        <Section label="Extras">
          <View style={layout.wrappingRow}>
            {Object.entries(EXTRA_LABELS).map(([fieldName, label]) => (
              <Chip
                key={fieldName}
                role="checkbox"
                label={label}
                hasCheckmark
                isSelected={appearance[fieldName]}
                isDisabled={!isOnline}
                onPress={() => chooseValue(fieldName, !appearance[fieldName])}
              />
            ))}
          </View>
        </Section>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  portrait: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBorder,
    boxShadow: shadows.halo,
  },
});

export default AdjustLookScreen;
