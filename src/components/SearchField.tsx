import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../constants/theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible label. */
  label: string;
  onChangeText: (text: string) => void;
  value: string;
}

export function SearchField({
  label,
  onChangeText,
  value,
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} color={colors.secondaryText} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        onChangeText={onChangeText}
        placeholder={label}
        style={styles.input}
        value={value}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          label="Clear search"
          onPress={() => onChangeText('')}
          tint={colors.secondaryText}
          variant="plain"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 14,
  },
  input: { flex: 1, minHeight: sizes.iconButton },
});
