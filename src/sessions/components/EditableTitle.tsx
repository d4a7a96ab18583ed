import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../components/AlertText';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { colors, sizes } from '../../constants/theme';

/** At the large size, a longer name would fill more than two lines. */
const MAX_LARGE_TITLE_LENGTH = 30;

interface EditableTitleProps {
  /** Keeps the field open until it is null. */
  error: string | null;
  label: string;
  onChangeText: (text: string) => void;
  /** Stands in for a blank `text`. */
  placeholder: string;
  text: string;
  onEndEditing?: () => void;
}

/** A large title that becomes a text field when tapped. */
export function EditableTitle({
  error,
  label,
  onChangeText,
  placeholder,
  text,
  onEndEditing,
}: EditableTitleProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const title = text.trim() || placeholder;
  const variant =
    title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle';

  function endEditing(): void {
    if (error !== null) return;
    setIsEditing(false);
    onEndEditing?.();
  }

  if (!isEditing) {
    return (
      <PressableSurface
        aria-label={`${label}: ${title}`}
        accessibilityHint="Edits the name"
        onPress={() => setIsEditing(true)}
        style={styles.title}
      >
        <AppText variant={variant} numberOfLines={3} style={styles.text}>
          {title}
        </AppText>
        <Icon name="pencil-outline" size={21} color={colors.secondaryText} />
      </PressableSurface>
    );
  }

  return (
    <View style={styles.field}>
      <AppTextInput
        autoFocus
        selectTextOnFocus
        aria-label={label}
        autoCapitalize="words"
        enterKeyHint="done"
        onBlur={endEditing}
        onChangeText={onChangeText}
        placeholder={placeholder}
        style={[styles.input, error !== null && styles.invalidInput]}
        value={text}
        variant={variant}
      />
      {error !== null && <AlertText text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  text: { flexShrink: 1, minWidth: 0 },
  field: { gap: 6 },
  input: {
    borderBottomColor: colors.accent,
    borderBottomWidth: 1,
    minHeight: sizes.touchTarget,
  },
  invalidInput: { borderBottomColor: colors.destructive },
});
