import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AGE_RANGES_BY_ROLE } from '../../config/cast';
import {
  useCastMember,
  useCreateCastMember,
  useUpdateCastMember,
} from '../../hooks/useCast';
import { getErrorMessage } from '../../utils/errorMessages';
import { validateName } from '../../utils/validation';
import { useCastPhoto } from './useCastPhoto';

const DEFAULT_VALUES = {
  name: '',
  role: 'child',
  age: 4,
  pronouns: 'they',
  appearanceNote: '',
};

/** Trims the text in `values`, and fits the age to the role. */
const normalizeValues = ({ name, role, age, pronouns, appearanceNote }) => {
  const range = AGE_RANGES_BY_ROLE[role];
  return {
    name: name.trim(),
    role,
    age: range
      ? Math.min(range.max, Math.max(range.min, age ?? DEFAULT_VALUES.age))
      : null,
    pronouns,
    appearanceNote: appearanceNote.trim(),
  };
};

/**
 * The state of the form for the member with `castId`, or for a new one. `onSaved(member)`
 * follows a complete save, which includes the upload of an unsent photo.
 */
export const useCastForm = ({ castId, onSaved }) => {
  const creation = useCreateCastMember();
  const update = useUpdateCastMember();
  const [createdId, setCreatedId] = useState(null);
  const member = useCastMember(castId ?? createdId);
  const photo = useCastPhoto(member);
  const [edits, setEdits] = useState({});
  const [nameError, setNameError] = useState(null);

  const savedValues = member ?? DEFAULT_VALUES;
  const values = { ...savedValues, ...edits };
  const fields = normalizeValues(values);
  const changes = Object.fromEntries(
    Object.entries(fields).filter(
      ([fieldName, value]) => value !== savedValues[fieldName],
    ),
  );
  const hasChanges = Object.keys(changes).length > 0;
  const saving = member ? update : creation;

  const changeField = (fieldName, value) => {
    setEdits({ ...edits, [fieldName]: value });
    if (fieldName === 'name') {
      setNameError(null);
    }
    if (saving.isError) {
      saving.reset();
    }
  };

  const finishSave = savedMember => {
    setCreatedId(savedMember.id);
    if (photo.unsentPhoto) {
      photo.upload(savedMember.id, onSaved);
    } else {
      onSaved(savedMember);
    }
  };

  const save = () => {
    const validationError = validateName(values.name);
    setNameError(validationError);
    if (validationError) {
      return;
    }
    Keyboard.dismiss();
    if (!member) {
      creation.mutate(fields, { onSuccess: finishSave });
    } else if (hasChanges) {
      update.mutate({ castId: member.id, changes }, { onSuccess: finishSave });
    } else {
      finishSave(member);
    }
  };

  const refusedFields = saving.error?.fields ?? {};
  const errors = {
    name:
      nameError ??
      (refusedFields.name && "We can't use that name. Please try another."),
    appearanceNote:
      refusedFields.appearanceNote && "Let's try a different description",
    photo: photo.error,
  };
  const hasFieldError = refusedFields.name || refusedFields.appearanceNote;

  return {
    member,
    values: { ...values, age: fields.age },
    photo,
    errors,
    saveError: hasFieldError ? null : getErrorMessage(saving.error),
    isDirty: hasChanges || photo.unsentPhoto !== null,
    isSaving: creation.isPending || update.isPending || photo.isPending,
    changeField,
    save,
  };
};
