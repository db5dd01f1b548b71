import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AGE_RANGES_BY_ROLE,
  MAX_CHILD_AGE,
  MAX_NOTE_LENGTH,
  MIN_CHILD_AGE,
  PRONOUN_OPTIONS,
  ROLE_LABELS,
} from '../../config/cast';
import AppText from '../../ui/components/AppText';
import Chip from '../../ui/components/Chip';
import Field from '../../ui/components/Field';
import Section from '../../ui/components/Section';
import SegmentedControl from '../../ui/components/SegmentedControl';
import Stepper from '../../ui/components/Stepper';
import layout from '../../ui/stylesheets/layout';

const NOTE_PLACEHOLDERS = {
  grandparent: 'White beard and round glasses',
  pet: 'A black labrador, or a ginger cat',
};
const DEFAULT_NOTE_PLACEHOLDER = 'Red curls, freckles and a yellow raincoat';
// At the default text size. With less width, the options wrap below their label.
const MIN_PRONOUNS_WIDTH = 140;

const describeAge = age =>
  age >= MIN_CHILD_AGE && age <= MAX_CHILD_AGE
    ? 'Can be the hero'
    : 'Can join any story';

/** The inputs of a `useCastForm` result. */
const CastFields = ({ form }) => {
  const { values, errors, isSaving, changeField } = form;
  const { fontScale } = useWindowDimensions();
  const ageRange = AGE_RANGES_BY_ROLE[values.role];
  return (
    <>
      <Field
        label="Name"
        placeholder="What the story calls them"
        value={values.name}
        error={errors.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isSaving}
        onChangeText={text => changeField('name', text)}
      />
      <Section label="Role">
        <View role="radiogroup" aria-label="Role" style={layout.wrappingRow}>
          {Object.entries(ROLE_LABELS).map(([role, label]) => (
            <Chip
              key={role}
              role="radio"
              label={label}
              isSelected={role === values.role}
              isDisabled={isSaving}
              onPress={() => changeField('role', role)}
            />
          ))}
        </View>
      </Section>
      {ageRange && (
        <Stepper
          label="Age"
          caption={describeAge(values.age)}
          value={values.age}
          {...ageRange}
          isDisabled={isSaving}
          onChange={age => changeField('age', age)}
        />
      )}
      <View style={[layout.row, styles.pronouns]}>
        <AppText aria-hidden variant="label" color="textSecondary">
          Pronouns
        </AppText>
        <SegmentedControl
          label="Pronouns in stories"
          options={PRONOUN_OPTIONS}
          value={values.pronouns}
          isDisabled={isSaving}
          style={[
            styles.options,
            { flexBasis: MIN_PRONOUNS_WIDTH * fontScale },
          ]}
          onChange={pronouns => changeField('pronouns', pronouns)}
        />
      </View>
      <Field
        label="Appearance note"
        placeholder={NOTE_PLACEHOLDERS[values.role] ?? DEFAULT_NOTE_PLACEHOLDER}
        value={values.appearanceNote}
        error={errors.appearanceNote}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        readOnly={isSaving}
        onChangeText={text => changeField('appearanceNote', text)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  pronouns: { flexWrap: 'wrap' },
  options: { flexGrow: 1 },
});

export default CastFields;
