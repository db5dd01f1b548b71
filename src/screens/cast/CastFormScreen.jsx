import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAdultCheck } from '../../app/contexts/AdultCheckContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../../ui/components/Button';
import ConfirmSheet from '../../ui/components/ConfirmSheet';
import IconButton from '../../ui/components/IconButton';
import Notice from '../../ui/components/Notice';
import Screen from '../../ui/components/Screen';
import TopBar from '../../ui/components/TopBar';
import { spacing } from '../../ui/stylesheets/theme';
import OfflineNotice from '../shared/OfflineNotice';
import CastFields from './CastFields';
import DeleteMemberSheet from './DeleteMemberSheet';
import PortraitCard from './PortraitCard';
import { useCastForm } from './useCastForm';

/**
 * Edits the member with the route parameter `castId`, or adds one. With `returnRouteName`, saving
 * returns to that route with the parameter `addedCastId`.
 */
const CastFormScreen = ({ navigation, route }) => {
  const { castId, returnRouteName } = route.params ?? {};
  const isOnline = useIsOnline();
  const confirmAdult = useAdultCheck();
  const scrollView = useRef(null);
  const isFinished = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);

  const leave = savedMember => {
    // A save can finish while the screen is already closing.
    if (!navigation.isFocused()) {
      return;
    }
    isFinished.current = true;
    if (returnRouteName) {
      navigation.popTo(returnRouteName, { addedCastId: savedMember?.id });
    } else {
      navigation.goBack();
    }
  };

  const form = useCastForm({ castId, onSaved: leave });
  const { member, errors, saveError } = form;

  usePreventRemove(form.isDirty, ({ data: { action } }) => {
    if (isFinished.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  useEffect(() => {
    if (errors.name || errors.photo) {
      scrollView.current.scrollTo({ y: 0 });
    } else if (errors.appearanceNote) {
      scrollView.current.scrollToEnd();
    }
  }, [errors.name, errors.photo, errors.appearanceNote]);

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <Screen
      scrollRef={scrollView}
      contentStyle={styles.content}
      topBar={
        <TopBar
          title={member?.name ?? 'Add someone'}
          onBack={navigation.goBack}
          trailing={
            member && (
              <IconButton
                icon="trash-outline"
                label={`Delete ${member.name}`}
                color="danger"
                isDisabled={!isOnline || form.isSaving}
                onPress={async () => setIsDeleting(await confirmAdult())}
              />
            )
          }
        />
      }
      footer={
        <>
          <OfflineNotice message="You can save once you're connected." />
          {isOnline && saveError && (
            <Notice tone="danger" message={saveError} />
          )}
          <Button
            label="Save"
            isLoading={form.isSaving}
            isDisabled={!isOnline}
            onPress={form.save}
          />
        </>
      }
    >
      <PortraitCard form={form} />
      <CastFields form={form} />
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title="Leave without saving?"
        message="Your changes will be lost."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
      {member && (
        <DeleteMemberSheet
          member={member}
          isVisible={isDeleting}
          onDeleted={leave}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

export default CastFormScreen;
