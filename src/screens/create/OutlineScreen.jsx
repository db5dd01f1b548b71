import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../config/books';
import { MAX_SETTING_LENGTH } from '../../config/stories';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../../ui/components/Button';
import Card from '../../ui/components/Card';
import ConfirmSheet from '../../ui/components/ConfirmSheet';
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
import { useOutlineEditor } from './useOutlineEditor';
import { useOutlineRequests } from './useOutlineRequests';

const getRegenerationLabel = (remainingCount, isRegenerating) => {
  if (isRegenerating) {
    return 'Dreaming up another…';
  }
  return remainingCount > 0
    ? `Regenerate outline · ${remainingCount} left`
    : 'No regenerations left';
};

const OutlineScreen = ({ navigation }) => {
  const isOnline = useIsOnline();
  const editor = useOutlineEditor();
  const requests = useOutlineRequests(editor);
  const [isConfirming, setIsConfirming] = useState(false);
  const { outline, editingId } = editor;
  const { isRegenerating, isCreating } = requests;
  const isBusy = isRegenerating || isCreating;
  const remainingCount = outline.remainingRegenerationCount;

  const getTextProps = fieldName => ({
    value: outline[fieldName],
    error: editor.errors[fieldName],
    isEditing: editingId === fieldName,
    isDisabled: isBusy,
    onEdit: () => editor.startEditing(fieldName),
    onChangeText: text => editor.changeText(fieldName, text),
    onDone: editor.finishEditing,
  });

  const regenerate = () => {
    setIsConfirming(false);
    requests.regenerate();
  };

  return (
    <Screen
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
          <OutlineActions
            outline={outline}
            requests={requests}
            onShorten={pageCount => editor.applyChanges({ pageCount })}
          />
        )
      }
    >
      <View style={[styles.outline, isRegenerating && styles.outdated]}>
        <Card style={[layout.row, styles.titleCard]}>
          {editingId !== 'title' && (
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
        <CharacterList editor={editor} isDisabled={isBusy} />
        <Section label="Setting">
          <EditableText
            label="Setting"
            maxLength={MAX_SETTING_LENGTH}
            {...getTextProps('setting')}
          />
        </Section>
      </View>
      {!editingId && (
        <Button
          label={getRegenerationLabel(remainingCount, isRegenerating)}
          icon={remainingCount > 0 ? 'refresh' : undefined}
          variant="plain"
          isLoading={isRegenerating}
          isDisabled={!isOnline || isCreating || remainingCount === 0}
          style={styles.regenerate}
          onPress={outline.isEdited ? () => setIsConfirming(true) : regenerate}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Replace your edits?"
        message="A new outline has its own title, characters and setting."
        confirmLabel="Regenerate"
        cancelLabel="Keep my edits"
        onConfirm={regenerate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  outline: { gap: spacing.lg },
  outdated: { opacity: 0.45 },
  titleCard: { gap: 14 },
  cover: { width: '25%', maxWidth: 112 },
  regenerate: { marginTop: 'auto', marginBottom: -spacing.sm },
});

export default OutlineScreen;
