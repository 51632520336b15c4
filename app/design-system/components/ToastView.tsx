import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import { hideToast, useToasts } from '../toasts';
import { useAnnounced } from '../useAnnounced';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 7000;

export function ToastView(): ReactElement | null {
  const colors = useColors();
  const toast = useToasts(({ toast }) => toast);

  useAnnounced(toast?.message);
  useEffect(() => {
    if (!toast || toast.failure) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, failure, action } = toast;
  return (
    <View
      role={failure ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: colors.ground.row, borderColor: colors.line.strong }]}
    >
      {failure && <Icon name="warning" tone="danger" />}
      <Text kind="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          look="plain"
          label={action.label}
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
        />
      )}
      <IconButton plain icon="close" label="Dismiss" onPress={hideToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingLeft: gap.lg,
    paddingRight: gap.xs,
    paddingVertical: gap.xs,
    marginBottom: gap.sm,
    borderRadius: corner.field,
    borderWidth: StyleSheet.hairlineWidth,
  },
  message: { flex: 1, minWidth: 0, padding: gap.xs },
});
