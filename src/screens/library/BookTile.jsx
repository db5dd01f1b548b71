import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/components/AppText';
import Icon from '../../ui/components/Icon';
import Touchable from '../../ui/components/Touchable';
import { colors, radii, spacing } from '../../ui/stylesheets/theme';
import BookCover from './BookCover';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

const AVAILABILITY_MARKS = {
  downloaded: {
    icon: 'checkmark-circle',
    color: 'success',
    label: 'Downloaded',
  },
  unavailable: {
    icon: 'cloud-offline',
    color: 'textSecondary',
    label: 'Not downloaded',
  },
};

const getBadge = ({ status, pagesDone, pageCount }) => {
  const pageNumber = Math.min(pagesDone + 1, pageCount);
  return {
    queued: { icon: 'hourglass', label: 'Starting soon' },
    generating: {
      icon: 'color-wand',
      label: `Page ${pageNumber} of ${pageCount}`,
    },
    failed: { icon: 'alert-circle', label: 'Failed · Retry', color: 'danger' },
  }[status];
};

/**
 * `availability` is a key of `AVAILABILITY_MARKS`, or null. `onAction(name, book)` reports
 * 'open', 'menu', 'rename' or 'delete'.
 */
const BookTile = ({ book, date, width, availability, onAction }) => {
  const badge = getBadge(book);
  const mark = AVAILABILITY_MARKS[availability];

  return (
    <Touchable
      aria-label={[book.title, badge?.label, date, mark?.label]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        onAction(nativeEvent.actionName, book);
      }}
      onPress={() => onAction('open', book)}
      onLongPress={() => onAction('menu', book)}
      style={[styles.tile, { width }]}
    >
      <View style={styles.cover}>
        <BookCover
          book={book}
          isFaded={Boolean(badge) || availability === 'unavailable'}
        />
        {badge && (
          <View style={styles.badgeArea}>
            <View style={styles.badge}>
              <Icon
                name={badge.icon}
                size={14}
                color={badge.color ?? 'accent'}
              />
              <AppText
                variant="smallStrong"
                color={badge.color}
                style={styles.badgeLabel}
              >
                {badge.label}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <AppText variant="action" numberOfLines={3} style={styles.title}>
        {book.title}
      </AppText>
      <View style={styles.details}>
        {mark && <Icon name={mark.icon} size={16} color={mark.color} />}
        <AppText variant="small" color="textSecondary">
          {date}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { marginBottom: spacing.xl },
  cover: { marginBottom: 10 },
  badgeArea: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 10,
    alignItems: 'center',
  },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.input,
    backgroundColor: colors.badge,
  },
  badgeLabel: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
  title: { fontSize: 16, lineHeight: 20 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

// Every response carries newly signed cover URLs, which change nothing that a tile shows.
const DISPLAYED_FIELDS = ['title', 'status', 'pagesDone', 'coverId'];

const arePropsEqual = ({ book, ...props }, next) =>
  DISPLAYED_FIELDS.every(field => book[field] === next.book[field]) &&
  Object.keys(props).every(name => props[name] === next[name]);

export default memo(BookTile, arePropsEqual);
