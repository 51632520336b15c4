import { useContext, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { typeStyles } from '../primitives/type';
import { SchemeContext, useColors } from '../semantic/SchemeContext';
import { useAnnounced } from '../useAnnounced';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A search field shows its label as the placeholder, and has a clear button. */
  search?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, search, style, onFocus, onBlur, ...rest }: Props): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  useAnnounced(error);
  const borderColor = error ? colors.text.danger : focused ? colors.text.accent : colors.line.strong;
  const searching = search && ({ placeholder: label, autoCapitalize: 'none', autoCorrect: false } as const);
  return (
    <View style={styles.field}>
      {!search && (
        <Text kind="label" tone="quiet" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, search && styles.searchBox, { borderColor, backgroundColor: colors.ground.card }]}>
        {search && <Icon name="search" tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.text.quiet}
          selectionColor={colors.accent.fill}
          keyboardAppearance={useContext(SchemeContext)}
          {...searching}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            search && styles.search,
            rest.multiline && styles.tall,
            { color: colors.text.main },
            style,
          ]}
        />
        {search && !!rest.value && (
          <IconButton plain icon="close" label="Clear search" onPress={() => rest.onChangeText?.('')} />
        )}
      </View>
      {!!(error ?? hint) && (
        <Text kind="small" tone={error ? 'danger' : 'quiet'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const { fontFamily, fontSize } = typeStyles.body;

const styles = StyleSheet.create({
  field: { gap: gap.sm },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: corner.field },
  searchBox: { paddingLeft: gap.md },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: extent.button,
    paddingHorizontal: gap.lg,
    fontFamily,
    fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  search: { minHeight: extent.touch, paddingHorizontal: gap.sm },
  tall: { minHeight: 136, maxHeight: 240, paddingTop: gap.md, paddingBottom: gap.md, textAlignVertical: 'top' },
});
