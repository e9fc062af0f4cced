import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, tints, typeScale } from '../constants/theme';
import { AppText } from './AppText';
import { Dialog, type DialogAction } from './Dialog';

interface Props {
  title: string;
  name: string;
  /** In characters as people count them, so an emoji is not two. */
  maxLength: number;
  onSave(name: string): void;
  onClose(): void;
  /** Offers Delete beside Cancel and Save. */
  onDelete?(): void;
}

export function RenameDialog({
  title,
  name,
  maxLength,
  onSave,
  onClose,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const length = [...text.trim()].length;
  const valid = length >= 1 && length <= maxLength;
  const save = () => {
    if (!valid) return;
    onSave(text.trim());
    onClose();
  };
  const actions: DialogAction[] = [
    { label: t('common.cancel'), onPress: onClose },
    { label: t('common.save'), look: 'accent', disabled: !valid, onPress: save },
  ];
  if (onDelete) actions.unshift({ label: t('common.delete'), look: 'danger', onPress: onDelete });

  return (
    <Dialog firm title={title} actions={actions} onClose={onClose}>
      <TextInput
        autoFocus
        selectTextOnFocus
        disableFullscreenUI
        aria-label={t('common.name')}
        keyboardAppearance="dark"
        returnKeyType="done"
        selectionColor={colors.accent}
        style={styles.input}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      {!valid && (
        <AppText role="alert" variant="note" color={tints.alert.text}>
          {t('common.nameLength', { max: maxLength })}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.label,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.wash,
    color: colors.text,
    outlineOffset: -2,
  },
});
