import { Image, StyleSheet, View } from 'react-native';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import AppText from '../../ui/components/AppText';
import Avatar from '../../ui/components/Avatar';
import ErrorText from '../../ui/components/ErrorText';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import ListRow from '../../ui/components/ListRow';
import layout from '../../ui/stylesheets/layout';
import { spacing } from '../../ui/stylesheets/theme';
import CastAvatar from '../shared/CastAvatar';

// At the default text size. In a narrower window the word would squeeze the description.
const MIN_WIDTH_FOR_HERO_LABEL = 340;

const HeroTag = () => {
  const isWindowNarrow = useIsWindowNarrow(MIN_WIDTH_FOR_HERO_LABEL);
  return (
    <View accessible aria-label="Hero" style={styles.hero}>
      {isWindowNarrow ? (
        <Icon name="ribbon" color="accent" />
      ) : (
        <AppText variant="smallStrong" color="accent">
          Hero
        </AppText>
      )}
    </View>
  );
};

/** A character of the outline. `member` is the cast member that it is linked to, if any. */
const CharacterRow = ({
  character,
  member,
  error,
  isDisabled,
  onEdit,
  onRemove,
}) => {
  const { name, description, portraitUrl, isHero } = character;
  const avatar = member?.referencePortraitUrl ? (
    <CastAvatar member={member} />
  ) : (
    <Avatar name={name}>
      {Boolean(portraitUrl) && (
        <Image source={{ uri: portraitUrl }} style={layout.fill} />
      )}
    </Avatar>
  );
  return (
    <View style={Boolean(error) && styles.withError}>
      <View style={styles.row}>
        <ListRow
          title={name}
          subtitle={description}
          leading={avatar}
          aria-label={`Edit ${[name, description].filter(Boolean).join(', ')}`}
          isDisabled={isDisabled}
          style={styles.details}
          onPress={onEdit}
        />
        {isHero ? (
          <HeroTag />
        ) : (
          <IconButton
            icon="close-circle"
            label={`Remove ${name}`}
            variant="plain"
            style={styles.remove}
            // `isDisabled` would draw an outline around the plain icon.
            disabled={isDisabled}
            onPress={onRemove}
          />
        )}
      </View>
      <ErrorText message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, paddingVertical: spacing.sm },
  withError: { paddingBottom: spacing.md },
  hero: { marginLeft: spacing.sm },
  remove: { marginRight: -10 },
});

export default CharacterRow;
