import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { extent, gap } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import { IconButton } from './Button';
import { Dock } from './Dock';
import { Text } from './Text';

interface Props<Item> {
  title: string;
  intro?: string;
  /** A first screen has no back bar, and its actions sit beside the title. */
  root?: boolean;
  /** Replaces going back in the navigator. */
  onBack?: () => unknown;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Pinned at the bottom: the main action. */
  footer?: ReactNode;
  /** Leaves room for the floating tabs. */
  underTabs?: boolean;
  /** Rows drawn only as they scroll into view, after the children. */
  list?: Pick<
    FlatListProps<Item>,
    'data' | 'renderItem' | 'keyExtractor' | 'initialNumToRender' | 'windowSize' | 'ListFooterComponent'
  >;
  children?: ReactNode;
}

const SCROLLING = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;

/** Owns a screen's title, gutter, scrolling, keyboard, footer and toasts. */
export function ScreenFrame<Item>(props: Props<Item>): ReactElement {
  const { title, intro, root, onBack, actions, footer, underTabs, list, children } = props;
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + gap.lg + (underTabs ? extent.tabBar + gap.md : 0);

  const head = (
    <>
      <View style={[styles.heading, root && styles.rootHeading]}>
        <View style={styles.bar}>
          <Text kind="title" level={1} maxFontSizeMultiplier={1.6} style={styles.title}>
            {title}
          </Text>
          {root && actions}
        </View>
        {!!intro && <Text tone="quiet">{intro}</Text>}
      </View>
      {children}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: useColors().ground.screen }]}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {!root && (
          <View style={[styles.column, styles.bar, styles.backBar]}>
            <IconButton icon="back" label="Back" onPress={onBack ?? (() => navigation?.goBack())} />
            <View style={styles.fill} />
            {actions}
          </View>
        )}
        {list ? (
          <FlatList
            {...SCROLLING}
            initialNumToRender={10}
            windowSize={2}
            {...list}
            maxToRenderPerBatch={6}
            ListHeaderComponent={<View style={styles.body}>{head}</View>}
            removeClippedSubviews={false}
            contentContainerStyle={[styles.column, styles.end]}
          />
        ) : (
          <ScrollView {...SCROLLING} contentContainerStyle={[styles.column, styles.body, styles.grow]}>
            {head}
          </ScrollView>
        )}
        <Footer bottom={bottom}>{footer}</Footer>
      </View>
    </KeyboardAvoidingView>
  );
}

function Footer({ bottom, children }: { bottom: number; children: ReactNode }): ReactElement {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [navigation?.addListener('focus', changed), navigation?.addListener('blur', changed)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const focused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  return (
    <Dock layer="screen" shown={focused} style={[styles.column, { paddingTop: gap.sm, paddingBottom: bottom }]}>
      {children}
    </Dock>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: extent.column, alignSelf: 'center', paddingHorizontal: gap.gutter },
  bar: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  backBar: { paddingVertical: gap.sm },
  heading: { gap: gap.xs, paddingTop: gap.sm, marginBottom: gap.underTitle - gap.lg },
  rootHeading: { paddingTop: gap.xl },
  title: { flex: 1 },
  body: { gap: gap.lg, paddingBottom: gap.lg },
  end: { paddingBottom: gap.lg },
});
