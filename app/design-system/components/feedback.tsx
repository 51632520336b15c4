import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import type { Tone } from '../semantic/schemes';
import { useAnnounced } from '../useAnnounced';
import { Icon, type IconName } from './Icon';
import { Card, Wrap } from './layout';
import { Text } from './Text';

const BANNERS = {
  info: { icon: 'info', tone: 'quiet' },
  offline: { icon: 'offline', tone: 'quiet' },
  done: { icon: 'done', tone: 'good' },
  warning: { icon: 'warning', tone: 'accent' },
  failure: { icon: 'warning', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface BannerProps {
  kind?: keyof typeof BANNERS;
  message: string;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Banner({ kind = 'info', message, children }: BannerProps): ReactElement {
  const { icon, tone } = BANNERS[kind];
  const urgent = kind === 'failure' || kind === 'warning';
  useAnnounced(urgent ? message : undefined);
  return (
    <Card role={urgent ? 'alert' : 'status'} style={styles.banner}>
      <Icon name={icon} tone={tone} />
      <View style={styles.bannerBody}>
        <Text kind="small">{message}</Text>
        {!!children && <Wrap>{children}</Wrap>}
      </View>
    </Card>
  );
}

export function EmptyState({ icon, title, detail }: { icon: IconName; title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.empty}>
      <Card style={styles.emptyDisc}>
        <Icon name={icon} tone="accent" size={extent.largeIcon} />
      </Card>
      <Text kind="section" level={2} centred>
        {title}
      </Text>
      {!!detail && (
        <Text tone="quiet" centred>
          {detail}
        </Text>
      )}
    </View>
  );
}

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }): ReactElement {
  const { ground, accent } = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: ground.control }]}
    >
      <View style={{ flex: 1, width: `${max && (100 * value) / max}%`, backgroundColor: accent.fill }} />
    </View>
  );
}

export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} size="large" color={useColors().accent.fill} style={styles.empty} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: corner.field, padding: gap.md },
  bannerBody: { flex: 1, gap: gap.sm },
  empty: { alignItems: 'center', gap: gap.sm, padding: gap.xl },
  emptyDisc: { borderRadius: corner.round, padding: gap.xl, marginBottom: gap.sm },
  track: { height: 6, borderRadius: corner.round, overflow: 'hidden' },
});
