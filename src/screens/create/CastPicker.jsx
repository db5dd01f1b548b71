import { View } from 'react-native';
import { MAX_STORY_CAST_COUNT } from '../../config/stories';
import AppText from '../../ui/components/AppText';
import Chip from '../../ui/components/Chip';
import IconButton from '../../ui/components/IconButton';
import Section from '../../ui/components/Section';
import layout from '../../ui/stylesheets/layout';
import CastPortrait from '../cast/CastPortrait';

const MemberChip = ({ member, ...chipProps }) => (
  <Chip
    hasCheckmark
    leading={<CastPortrait member={member} size={32} />}
    {...chipProps}
  />
);

/** Chooses the hero and the members who appear with them. `onChange` takes changes to the draft. */
const CastPicker = ({ selection, isDisabled, onChange, onAddMember }) => {
  const { heroes, hero, otherMembers, companions } = selection;
  const memberCount = companions.length + 1;
  const isFull = memberCount >= MAX_STORY_CAST_COUNT;
  const countLabel = ` · ${memberCount} of ${MAX_STORY_CAST_COUNT}`;
  const companionIds = companions.map(({ id }) => id);

  const selectHero = ({ id }) => {
    if (id !== hero.id) {
      onChange({
        childId: id,
        castIds: companionIds.filter(otherId => otherId !== id),
        pageCount: null,
      });
    }
  };

  const toggleCompanion = ({ id }) =>
    onChange({
      castIds: companionIds.includes(id)
        ? companionIds.filter(otherId => otherId !== id)
        : [...companionIds, id],
    });

  return (
    <>
      <Section label="Story for">
        <View
          role="radiogroup"
          aria-label="Story for"
          style={layout.wrappingRow}
        >
          {heroes.map(member => (
            <MemberChip
              key={member.id}
              member={member}
              role="radio"
              label={`${member.name}, ${member.age}`}
              isSelected={member === hero}
              isDisabled={isDisabled}
              onPress={() => selectHero(member)}
            />
          ))}
        </View>
      </Section>
      <Section
        label={`Also starring${companions.length > 0 ? countLabel : ''}`}
      >
        <View style={layout.wrappingRow}>
          {otherMembers.map(member => {
            const isSelected = companions.includes(member);
            return (
              <MemberChip
                key={member.id}
                member={member}
                role="checkbox"
                label={member.name}
                isSelected={isSelected}
                isDisabled={isDisabled || (isFull && !isSelected)}
                onPress={() => toggleCompanion(member)}
              />
            );
          })}
          {otherMembers.length === 0 && (
            <Chip
              icon="add"
              label="Add family or a pet"
              isDisabled={isDisabled}
              onPress={onAddMember}
            />
          )}
          {otherMembers.length > 0 && !isFull && (
            <IconButton
              icon="add"
              label="Add family or a pet"
              isDisabled={isDisabled}
              onPress={onAddMember}
            />
          )}
        </View>
        {isFull && (
          <AppText variant="small" color="textSecondary">
            That's a full house. Tap someone to make room.
          </AppText>
        )}
      </Section>
    </>
  );
};

export default CastPicker;
