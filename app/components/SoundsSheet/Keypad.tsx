import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Language } from '@contract/sounds';
import { corner, extent, gap, Text, Touchable, useColors, Wrap } from '@/design-system';
import { phoneKeys, type PhoneKey } from '@/domain/sounds';

interface Props {
  language: Language;
  kind: PhoneKey['kind'];
  onKey: (phone: string) => void;
}

export const Keypad = memo(function Keypad({ language, kind, onKey }: Props): ReactElement {
  const { ground, line } = useColors();
  const fill = { backgroundColor: ground.card, borderColor: line.divider };
  return (
    <Wrap style={styles.keys}>
      {phoneKeys(language)
        .filter((key) => key.kind === kind)
        .map(({ phone, example }) => (
          <Touchable
            key={phone}
            aria-label={`${phone} as in ${example}`}
            onPress={() => onKey(phone)}
            style={[styles.key, fill]}
          >
            <Text kind="row">{phone}</Text>
            <Text kind="caption" tone="quiet">
              {example}
            </Text>
          </Touchable>
        ))}
    </Wrap>
  );
});

const styles = StyleSheet.create({
  keys: { gap: gap.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: extent.button,
    minHeight: extent.touch + gap.xs,
    paddingHorizontal: 2,
    borderRadius: corner.small,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
