import { useState } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { useTextStyle } from '../theme/fontScale';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A search input with a clear button. Other props go to React Native's TextInput. */
export function SearchField({ label, value, onChangeText, onFocus, isBusy = false, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = useTextStyle('body');

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField, style]}>
      <View style={styles.leadingIcon}>
        {isBusy ? (
          <ActivityIndicator aria-label="Searching" color={colors.primary} />
        ) : (
          <Icon name="search" size={18} color="textMuted" />
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionColor={colors.textSelection}
        style={[styles.input, { fontFamily, fontSize }]}
        {...props}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          iconSize={18}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focusedField: { borderColor: colors.primary, backgroundColor: colors.surface },
  leadingIcon: { width: 38, alignItems: 'center', paddingLeft: spacing.xs },
  // The field's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
