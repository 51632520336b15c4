import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { usePaints } from '../semantic/paints';
import type { Tone } from '../semantic/schemes';
import type { PressHandler } from '../useGuardedPress';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: ReactNode;
  tone?: Tone;
  icon?: IconName;
  /** Drawn in the icon's place. */
  leading?: ReactNode;
  /** Sits beside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  /** Given, the row is a checkbox with a tick in front. */
  checked?: boolean;
  dense?: boolean;
  onPress?: PressHandler;
  label?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, detail, tone, icon, leading, trailing, checked, dense, onPress, label } = props;
  const checkbox = checked !== undefined && ({ role: 'checkbox', 'aria-checked': checked } as const);
  const style = [styles.main, dense && styles.dense, !!trailing && styles.beside];
  const content = (
    <>
      {checkbox && <Tick checked={!!checked} />}
      {icon ? <Tile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text kind="row" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text kind="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {onPress && !checkbox && !trailing && <Icon name="forward" tone="quiet" />}
    </>
  );
  const main = onPress ? (
    <Touchable {...checkbox} aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  return (
    <View style={styles.row}>
      {main}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

function Tick({ checked }: { checked: boolean }): ReactElement {
  const { fill } = usePaints();
  return (
    <View style={[styles.tick, checked ? fill.accent : fill.outline]}>
      {checked && <Icon name="tick" tone="onAccent" size={18} />}
    </View>
  );
}

function Tile({ icon, tone }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.tile, usePaints().fill.control]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

/** A sound's symbol, or an initial, in a circle. */
export function Disc({ symbol, accent }: { symbol: string; accent?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, styles.disc, usePaints().fill[accent ? 'accent' : 'control']]}>
      <Text kind="section" tone={accent ? 'onAccent' : 'main'} maxFontSizeMultiplier={1.2}>
        {symbol}
      </Text>
    </View>
  );
}

/** One row's share of a rounded card, for rows that a virtual list draws one at a time. */
export function RowSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactElement {
  const { fill } = usePaints();
  return (
    <View style={[styles.slice, fill.card, first && styles.first, last && styles.last]}>
      {!first && <View style={[styles.divider, fill.divider]} />}
      {children}
    </View>
  );
}

/** Rows in one rounded card. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </RowSlice>
      ))}
    </View>
  );
}

const hairline = StyleSheet.hairlineWidth;
const centre = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    minHeight: extent.row,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm,
  },
  dense: { minHeight: extent.denseRow },
  beside: { paddingRight: gap.sm },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: gap.xs, paddingRight: gap.md, maxWidth: '60%' },
  tick: { ...centre, width: 26, height: 26, borderRadius: corner.round, borderWidth: 2 },
  tile: { ...centre, width: extent.touch, height: extent.touch, borderRadius: corner.small },
  disc: { borderRadius: corner.round },
  slice: { borderLeftWidth: hairline, borderRightWidth: hairline },
  first: { borderTopWidth: hairline, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomWidth: hairline, borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  divider: { height: hairline, marginHorizontal: gap.lg },
});
