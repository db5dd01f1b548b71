import { useEffect, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../config/books';
import { MAX_SETTING_LENGTH } from '../../config/stories';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import Button from '../../ui/components/Button';
import Card from '../../ui/components/Card';
import Screen from '../../ui/components/Screen';
import Section from '../../ui/components/Section';
import TopBar from '../../ui/components/TopBar';
import layout from '../../ui/stylesheets/layout';
import { spacing } from '../../ui/stylesheets/theme';
import CoverFrame from '../library/CoverFrame';
import BalanceChip from '../shared/BalanceChip';
import CharacterList from './CharacterList';
import EditableText from './EditableText';
import OutlineActions from './OutlineActions';
import RegenerateButton from './RegenerateButton';
import { useOutlineEditor } from './useOutlineEditor';
import { useOutlineRequests } from './useOutlineRequests';

// At the default text size. In a narrower window the title needs the cover's room.
const MIN_WIDTH_FOR_COVER = 280;
const MIN_HEIGHT_FOR_TWO_ACTIONS = 640;

const OutlineScreen = ({ navigation }) => {
  const isWindowNarrow = useIsWindowNarrow(MIN_WIDTH_FOR_COVER);
  const isWindowShort = useIsWindowShort(MIN_HEIGHT_FOR_TWO_ACTIONS);
  const scrollView = useRef(null);
  const editor = useOutlineEditor();
  const requests = useOutlineRequests(editor);
  const { outline, editingId, errors } = editor;
  const hasCover = editingId !== 'title' && !isWindowNarrow;

  useEffect(() => {
    if (editingId) {
      return;
    }
    if (errors.title) {
      scrollView.current.scrollTo({ y: 0 });
    } else if (errors.setting) {
      scrollView.current.scrollToEnd();
    }
  }, [editingId, errors]);

  // Regenerate may be below the outline, whose new title would then be out of view.
  useEffect(() => {
    scrollView.current.scrollTo({ y: 0 });
  }, [outline.remainingRegenerationCount]);

  const getTextProps = fieldName => ({
    value: outline[fieldName],
    error: errors[fieldName],
    isEditing: editingId === fieldName,
    isDisabled: requests.isLocked,
    onEdit: () => editor.startEditing(fieldName),
    onChangeText: text => editor.changeText(fieldName, text),
    onDone: editor.finishEditing,
  });

  // Regenerate scrolls with the content when the footer has a notice or little room.
  const isFooterFull =
    isWindowShort || requests.isUnaffordable || requests.creationError !== null;
  const regenerateButton = (
    <RegenerateButton outline={outline} requests={requests} />
  );

  return (
    <Screen
      scrollRef={scrollView}
      topBar={
        <TopBar
          title="Your story"
          onBack={navigation.goBack}
          trailing={<BalanceChip isCompact />}
        />
      }
      footer={
        editingId ? (
          <Button label="Done" variant="light" onPress={editor.finishEditing} />
        ) : (
          <>
            {!isFooterFull && regenerateButton}
            <OutlineActions
              outline={outline}
              requests={requests}
              onShorten={pageCount => editor.applyChanges({ pageCount })}
            />
          </>
        )
      }
    >
      <View
        style={[styles.outline, requests.isRegenerating && styles.outdated]}
      >
        <Card style={[layout.row, styles.titleCard]}>
          {hasCover && (
            <CoverFrame style={styles.cover}>
              <Image source={{ uri: outline.coverUrl }} style={layout.fill} />
            </CoverFrame>
          )}
          <EditableText
            label="Title"
            isHeading
            maxLength={MAX_TITLE_LENGTH}
            autoCapitalize="words"
            {...getTextProps('title')}
          />
        </Card>
        <CharacterList editor={editor} isDisabled={requests.isLocked} />
        <Section label="Setting">
          <EditableText
            label="Setting"
            maxLength={MAX_SETTING_LENGTH}
            {...getTextProps('setting')}
          />
        </Section>
      </View>
      {isFooterFull && !editingId && regenerateButton}
    </Screen>
  );
};

const styles = StyleSheet.create({
  outline: { gap: spacing.md },
  outdated: { opacity: 0.45 },
  titleCard: { gap: 14, paddingVertical: spacing.md },
  cover: { width: '23%', maxWidth: 112 },
});

export default OutlineScreen;
