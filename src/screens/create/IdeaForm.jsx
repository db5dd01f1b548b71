import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useDictation } from '../../hooks/useDictation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoryDraft } from '../../hooks/useStoryDraft';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import ConfirmSheet from '../../ui/components/ConfirmSheet';
import Notice from '../../ui/components/Notice';
import Screen from '../../ui/components/Screen';
import Stepper from '../../ui/components/Stepper';
import { spacing } from '../../ui/stylesheets/theme';
import { formatCount } from '../../utils/format';
import {
  appendToIdea,
  applySuggestion,
  resolveSelection,
} from '../../utils/ideas';
import OfflineNotice from '../shared/OfflineNotice';
import CastPicker from './CastPicker';
import DictationNotice from './DictationNotice';
import IdeaField from './IdeaField';
import PortraitWaitSheet from './PortraitWaitSheet';
import RecordingPanel from './RecordingPanel';
import Suggestions from './Suggestions';
import { useIdeaSubmission } from './useIdeaSubmission';

/** The Idea screen once the draft is loaded and `cast` includes a possible hero. */
const IdeaForm = ({ topBar, cast, addedCastId, onAddMember }) => {
  const isOnline = useIsOnline();
  const creditsPerPage = useAccount().data?.creditsPerPage;
  const scrollView = useRef(null);
  const { draft, updateDraft } = useStoryDraft();
  const selection = resolveSelection(draft, cast);
  const { hero, pageCount } = selection;
  const submission = useIdeaSubmission(selection);
  const { ideaError, requestError, isSubmitting } = submission;
  const dictation = useDictation(transcript =>
    updateDraft(({ ideaText }) => ({
      ideaText: appendToIdea(ideaText, transcript),
    })),
  );
  const isDictating = ['recording', 'transcribing'].includes(dictation.status);

  useEffect(() => {
    if (addedCastId) {
      updateDraft(({ castIds }) => ({ castIds: [...castIds, addedCastId] }));
    }
  }, [addedCastId, updateDraft]);

  useEffect(() => {
    if (ideaError) {
      scrollView.current.scrollTo({ y: 0 });
    }
  }, [ideaError]);

  return (
    <Screen
      topBar={topBar}
      scrollRef={scrollView}
      footer={
        <>
          <OfflineNotice message="Keep writing. Your idea is saved for later." />
          {isOnline && requestError && (
            <Notice tone="danger" message={requestError} />
          )}
          <Button
            label={isOnline && requestError ? 'Retry' : 'Next · free'}
            isLoading={isSubmitting}
            isDisabled={!isOnline || dictation.status !== 'idle'}
            onPress={submission.submit}
          />
        </>
      }
    >
      <AppText role="heading" variant="heading" style={styles.heading}>
        What's tonight's story about?
      </AppText>
      <View style={styles.idea}>
        {isDictating ? (
          <RecordingPanel dictation={dictation} />
        ) : (
          <IdeaField
            value={draft.ideaText}
            error={ideaError}
            isReadOnly={isSubmitting}
            canRecord={isOnline && !isSubmitting}
            isRecorderStarting={dictation.status === 'starting'}
            onChangeText={ideaText => updateDraft({ ideaText })}
            onRecord={dictation.start}
          />
        )}
        <DictationNotice dictation={dictation} />
        <Suggestions
          age={hero.age}
          isDisabled={isDictating || isSubmitting}
          onSelect={suggestion =>
            updateDraft({
              ideaText: applySuggestion(draft.ideaText, suggestion),
            })
          }
        />
      </View>
      <CastPicker
        selection={selection}
        isDisabled={isSubmitting}
        onChange={updateDraft}
        onAddMember={onAddMember}
      />
      <Stepper
        label="Pages"
        caption={
          creditsPerPage && formatCount(pageCount * creditsPerPage, 'credit')
        }
        value={pageCount}
        min={hero.minPageCount}
        max={hero.maxPageCount}
        isDisabled={isSubmitting}
        onChange={value => updateDraft({ pageCount: value })}
      />
      <ConfirmSheet
        isVisible={submission.prompt === 'replaceOutline'}
        title="Write a new outline?"
        message={`Your idea has changed, so we'll replace your edits to “${draft.outline?.title}”.`}
        confirmLabel="Write a new outline"
        onConfirm={submission.confirmReplacement}
        onClose={submission.closePrompt}
      />
      <PortraitWaitSheet
        isVisible={submission.prompt === 'portraitPending'}
        members={submission.pendingMembers}
        onContinue={submission.skipPortraits}
        onClose={submission.closePrompt}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { fontSize: 28, lineHeight: 33 },
  idea: { gap: spacing.md },
});

export default IdeaForm;
