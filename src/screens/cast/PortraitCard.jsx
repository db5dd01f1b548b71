import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Image,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import smilingStarImage from '../../assets/smilingStar.jpg';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../../ui/components/AppText';
import Avatar from '../../ui/components/Avatar';
import Card from '../../ui/components/Card';
import Chip from '../../ui/components/Chip';
import Notice from '../../ui/components/Notice';
import layout from '../../ui/stylesheets/layout';
import { spacing } from '../../ui/stylesheets/theme';
import PhotoSourceSheet from '../shared/PhotoSourceSheet';
import CastPortrait from './CastPortrait';
import PortraitFailureNotice from './PortraitFailureNotice';

const MAX_PORTRAIT_SIZE = 100;
// At the default text size. With less width, the buttons wrap below the portrait.
const MIN_ACTIONS_WIDTH = 152;

/** The portrait or the chosen photo of a `useCastForm` result, with the ways to change it. */
const PortraitCard = ({ form }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const portraitSize = Math.min(MAX_PORTRAIT_SIZE, Math.round(width * 0.24));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { member, photo, values, errors, isSaving } = form;
  const { unsentPhoto, hasPhoto } = photo;

  // The swatches are those of the saved role, and pets have their own.
  const isKindSaved = (values.role === 'pet') === (member?.role === 'pet');
  const isDrawing = member?.portraitStatus === 'pending';
  const isFaceMissing =
    member?.isFaceMissing && member.portraitStatus === 'ready';

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };

  return (
    <>
      <Card style={[layout.row, styles.card]}>
        {member ? (
          <CastPortrait
            member={member}
            size={portraitSize}
            isBusy={photo.isPending}
          />
        ) : (
          <Avatar size={portraitSize}>
            <Image
              source={unsentPhoto ? { uri: unsentPhoto.uri } : smilingStarImage}
              style={styles.image}
            />
          </Avatar>
        )}
        <View
          style={[styles.actions, { flexBasis: MIN_ACTIONS_WIDTH * fontScale }]}
        >
          <Chip
            icon="camera-outline"
            label={hasPhoto ? 'Change photo' : 'Add a photo'}
            isDisabled={isSaving || (Boolean(member) && !isOnline)}
            onPress={openSheet}
          />
          {member ? (
            <Chip
              icon="color-palette-outline"
              label="Adjust look"
              isDisabled={isSaving || !isOnline || !isKindSaved}
              onPress={() =>
                navigation.navigate('AdjustLook', { castId: member.id })
              }
            />
          ) : (
            <AppText variant="small" color="textSecondary">
              {unsentPhoto
                ? "We'll draw a storybook portrait from it."
                : 'Optional, and it stays private.'}
            </AppText>
          )}
        </View>
      </Card>
      {errors.photo && <Notice tone="danger" message={errors.photo} />}
      {isDrawing && <Notice icon="brush" message="Drawing portrait…" />}
      {member && <PortraitFailureNotice member={member} />}
      {isFaceMissing && !errors.photo && (
        <Notice
          icon="color-palette"
          message="We couldn't find a face in the photo, so this is our best guess. Tap Adjust look to make it right."
        />
      )}
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onPick={photo.pick}
        onRemove={hasPhoto ? photo.remove : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  image: { width: '100%', height: '100%' },
  actions: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});

export default PortraitCard;
