import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToast } from '../../app/contexts/ToastContext';
import {
  MAX_CHILD_AGE,
  MIN_CHILD_AGE,
  PRONOUN_OPTIONS,
} from '../../config/cast';
import { useAccount } from '../../hooks/useAccount';
import { useCreateCastMember, useUploadCastPhoto } from '../../hooks/useCast';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useSignOut } from '../../hooks/useSession';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Field from '../../ui/components/Field';
import Notice from '../../ui/components/Notice';
import Screen from '../../ui/components/Screen';
import SegmentedControl from '../../ui/components/SegmentedControl';
import Stepper from '../../ui/components/Stepper';
import { spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { validateName } from '../../utils/validation';
import PhotoSourceSheet from '../shared/PhotoSourceSheet';
import HeroPhotoButton from './HeroPhotoButton';

const DEFAULT_AGE = 4;
const MIN_PHOTO_SIZE = 88;
const MAX_PHOTO_SIZE = 144;
// In a shorter window the subtitle would push the pronouns under the button.
const MIN_HEIGHT_FOR_SUBTITLE = 620;

const describeReadingLevel = age => {
  if (age <= 4) {
    return 'Simple words';
  }
  return age <= 8 ? 'Little adventures' : 'Longer tales';
};

const OnboardingScreen = ({ navigation }) => {
  const { height } = useWindowDimensions();
  const isWindowShort = useIsWindowShort(MIN_HEIGHT_FOR_SUBTITLE);
  const showToast = useToast();
  const { data: account } = useAccount();
  const creation = useCreateCastMember();
  const photoUpload = useUploadCastPhoto();
  const signOut = useSignOut();
  const nameInput = useRef(null);
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState(null);
  const [age, setAge] = useState(DEFAULT_AGE);
  const [pronouns, setPronouns] = useState('they');
  const [photo, setPhoto] = useState(null);
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);

  const photoSize = Math.min(
    MAX_PHOTO_SIZE,
    Math.max(MIN_PHOTO_SIZE, Math.round(height * 0.16)),
  );
  const isSaving = creation.isPending || photoUpload.isPending;

  const finishOnboarding = () => {
    // A returning account that deleted its cast has had its starting credits.
    const isReturning = account?.bookCount > 0;
    navigation.replace(isReturning ? 'Library' : 'StartingCredits');
  };

  // The photo is optional, so a failed upload does not hold the parent here.
  const uploadPhoto = member =>
    photoUpload.mutate(
      { castId: member.id, photo },
      {
        onError: () =>
          showToast(
            "We couldn't save the photo. You can add it later in Cast.",
            'info',
          ),
        onSettled: finishOnboarding,
      },
    );

  const saveHero = () => {
    const validationError = validateName(name);
    setNameError(validationError);
    if (validationError) {
      // In a short window the field can be scrolled out of view.
      nameInput.current.focus();
    } else {
      Keyboard.dismiss();
      creation.mutate(
        { name: name.trim(), role: 'child', age, pronouns },
        { onSuccess: photo ? uploadPhoto : finishOnboarding },
      );
    }
  };

  const changeName = text => {
    setName(text);
    setNameError(null);
    if (creation.isError) {
      creation.reset();
    }
  };

  const serverNameError = creation.error?.fields?.name
    ? "We can't use that name. Please try another."
    : null;
  const saveError = serverNameError ? null : getErrorMessage(creation.error);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          {saveError && <Notice tone="danger" message={saveError} />}
          <Button
            label={saveError ? 'Retry' : 'Continue'}
            isLoading={isSaving}
            onPress={saveHero}
          />
        </>
      }
    >
      <View style={styles.group}>
        <AppText role="heading" variant="title" isCentered>
          Who is our hero?
        </AppText>
        {!isWindowShort && (
          <AppText color="textSecondary" isCentered>
            Add the rest of the family later.
          </AppText>
        )}
      </View>
      <View style={styles.group}>
        <HeroPhotoButton
          photo={photo}
          size={photoSize}
          isDisabled={isSaving}
          onPress={() => setIsPhotoSheetVisible(true)}
        />
        <AppText variant="small" color="textSecondary" isCentered>
          {photo
            ? "We'll draw a storybook portrait from it."
            : 'Add a photo if you like. It stays private.'}
        </AppText>
      </View>
      <Field
        ref={nameInput}
        label="First name"
        placeholder="Child's name"
        value={name}
        error={nameError ?? serverNameError}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isSaving}
        onChangeText={changeName}
      />
      <Stepper
        label="Age"
        caption={describeReadingLevel(age)}
        value={age}
        min={MIN_CHILD_AGE}
        max={MAX_CHILD_AGE}
        isDisabled={isSaving}
        onChange={setAge}
      />
      <SegmentedControl
        label="Pronouns in stories"
        options={PRONOUN_OPTIONS}
        value={pronouns}
        onChange={setPronouns}
      />
      <Button
        label="Use a different e-mail"
        variant="link"
        isDisabled={isSaving}
        onPress={signOut}
      />
      <PhotoSourceSheet
        isVisible={isPhotoSheetVisible}
        onPick={setPhoto}
        onRemove={photo ? () => setPhoto(null) : undefined}
        onClose={() => setIsPhotoSheetVisible(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
  group: { gap: spacing.sm },
});

export default OnboardingScreen;
