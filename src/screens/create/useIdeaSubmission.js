import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCreateOutline } from '../../hooks/useOutlines';
import { useStoryDraft } from '../../hooks/useStoryDraft';
import { getErrorMessage } from '../../utils/errorMessages';
import { buildIdeaKey, validateIdea } from '../../utils/ideas';
import { createEditableOutline } from '../../utils/outlines';

const isIdeaRefusal = error =>
  error?.code === 'flagged' || error?.code === 'language_unsupported';

/**
 * Leads from the draft's idea and `selection` to its outline. `prompt` is null, or the question
 * that comes first: `replaceOutline` or `portraitPending`.
 */
export const useIdeaSubmission = selection => {
  const navigation = useNavigation();
  const { draft, updateDraft } = useStoryDraft();
  const creation = useCreateOutline();
  const [prompt, setPrompt] = useState(null);
  const [invalidText, setInvalidText] = useState(null);

  const { hero, companions, pageCount } = selection;
  const ideaText = draft.ideaText.trim();
  const ideaKey = buildIdeaKey(ideaText, selection);
  const pendingMembers = [hero, ...companions].filter(
    member => member.portraitStatus === 'pending',
  );

  const openOutline = outline => {
    updateDraft({ outline: { ...outline, pageCount } });
    // The parent may have left for Credits or the cast form during the request.
    if (navigation.isFocused()) {
      navigation.navigate('Outline');
    }
  };

  const requestOutline = () => {
    setPrompt(null);
    const castIds = companions.map(({ id }) => id);
    creation.mutate(
      { ideaText, childId: hero.id, castIds, pageCount },
      {
        onSuccess: proposal =>
          openOutline(createEditableOutline(proposal, ideaKey)),
      },
    );
  };

  const checkPortraits = () =>
    pendingMembers.length > 0 ? setPrompt('portraitPending') : requestOutline();

  const submit = () => {
    if (validateIdea(ideaText)) {
      setInvalidText(ideaText);
      return;
    }
    Keyboard.dismiss();
    if (draft.outline?.ideaKey === ideaKey) {
      openOutline(draft.outline);
    } else if (draft.outline?.isEdited) {
      setPrompt('replaceOutline');
    } else {
      checkPortraits();
    }
  };

  const isWaitOver = prompt === 'portraitPending' && !pendingMembers.length;
  const continueAfterWait = useEffectEvent(requestOutline);
  useEffect(() => {
    if (isWaitOver) {
      continueAfterWait();
    }
  }, [isWaitOver]);

  // An error describes the text that was submitted, so it disappears with the next edit.
  const error =
    creation.variables?.ideaText === ideaText ? creation.error : null;
  const validationError =
    invalidText === ideaText ? validateIdea(ideaText) : null;

  return {
    submit,
    isSubmitting: creation.isPending,
    ideaError: isIdeaRefusal(error) ? getErrorMessage(error) : validationError,
    requestError: isIdeaRefusal(error) ? null : getErrorMessage(error),
    prompt,
    pendingMembers,
    confirmReplacement: checkPortraits,
    skipPortraits: requestOutline,
    closePrompt: () => setPrompt(null),
  };
};
