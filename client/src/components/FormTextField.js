import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useTextStyle } from '../theme/fontScale';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Field } from './Field';

const MULTILINE_MIN_LINE_COUNT = 3;
const MULTILINE_MAX_LINE_COUNT = 7;

/**
 * A labelled text input for the field `name` of a react-hook-form `control`. Text past a limit is refused by
 * validation, never cut off. Other props go to Paper's TextInput.
 *
 * @param {object} props
 * @param {number} [props.characterLimit] Shows a character counter.
 */
export function FormTextField({ control, name, label, characterLimit, multiline = false, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { fontFamily, fontSize, lineHeight } = useTextStyle('body');
  const getHeight = (lineCount) => Math.max(sizes.control, lineCount * lineHeight + 2 * spacing.md);
  const multilineStyle = {
    minHeight: getHeight(MULTILINE_MIN_LINE_COUNT),
    maxHeight: getHeight(MULTILINE_MAX_LINE_COUNT),
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  };

  return (
    <Field
      label={label}
      hint={characterLimit && `${value.length} / ${characterLimit}`}
      error={error?.message}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        mode="outlined"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        multiline={multiline}
        allowFontScaling={false}
        selectionColor={colors.textSelection}
        cursorColor={colors.primary}
        outlineStyle={styles.outline}
        style={[{ fontSize }, !multiline && { height: getHeight(1) }]}
        contentStyle={[{ fontFamily }, multiline && multilineStyle]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ outline: { borderRadius: radii.control, borderWidth: 1 } });
