import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import {
  Button,
  gap,
  listeningColors,
  SchemeContext,
  showFailure,
  showToast,
  useAnnounced,
  Text,
} from '@/design-system';
import { isOver } from '@/domain/listening/progress';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { useListening } from '@/stores/listening/session';
import { BreathingMouse } from './BreathingMouse';
import { HoldButton } from './HoldButton';
import { describeOutcome, headlineFor } from './wording';

const HINT_MS = 5000;
const LARGEST_MOUSE = 420;
/** Kept free for messages and the button, so that the mouse stays put when they come. */
const ROOM_BELOW = 320;

/** A line for the parent that goes by itself. */
function usePassingHint(first: string | undefined): [string | undefined, (text: string) => void] {
  const [hint, setHint] = useState({ text: first });
  useEffect(() => {
    if (!hint.text) return;
    const timer = setTimeout(() => setHint({ text: undefined }), HINT_MS);
    return () => clearTimeout(timer);
  }, [hint]);
  return [hint.text, (text) => setHint({ text })];
}

export function ListeningScreen({ navigation }: ParentScreenProps<'Listening'>): ReactElement {
  // The position is left out, so that nothing is drawn again while the words play.
  const { phase, unplugged, over, firstHint, outcome, resume, stop } = useListening(
    useShallow((session) => ({
      phase: session?.progress.phase ?? 'stopped',
      unplugged: !!session?.progress.unplugged,
      over: !session || isOver(session.progress),
      firstHint: session?.hint,
      outcome: session?.outcome,
      resume: session?.resume,
      stop: session?.stop,
    })),
  );
  const [hint, showHint] = usePassingHint(firstHint);
  const [held, setHeld] = useState(false);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const headline = headlineFor(phase, unplugged);

  // After the end too, the screen stays dark until a grown-up holds the button.
  const leaving = held && outcome;
  const askForHold = (): void => showHint('Hold the button to stop.');
  usePreventRemove(!leaving, askForHold);
  useEffect(() => {
    if (!leaving) return;
    if (leaving.failure) showFailure(leaving.failure);
    else showToast(describeOutcome(leaving));
    navigation.goBack();
  }, [leaving, navigation]);
  // No sound outlives the screen that can stop it.
  useEffect(() => stop, [stop]);
  useAnnounced(headline);

  const logged = outcome?.failure?.message ?? (outcome?.entry && 'Saved in the log.');
  const resting = over && !held;
  const size = Math.min(width * 0.78, height * 0.4, LARGEST_MOUSE);
  const roomAbove = Math.max(insets.top, Math.min(height - size - ROOM_BELOW, (height - size) * 0.44));
  return (
    <SchemeContext value="dark">
      <StatusBar hidden />
      <GestureHandlerRootView style={[styles.screen, { paddingBottom: insets.bottom + gap.xl }]}>
        <Text level={1} kind="caption" style={styles.unseen}>
          Listening session
        </Text>
        <ScrollView bounces={false} contentContainerStyle={styles.scene}>
          <View style={{ flexGrow: 1, minHeight: insets.top, maxHeight: roomAbove }} />
          <BreathingMouse size={size} resting={over} />
          <View role="status" style={styles.below}>
            {!!headline && (
              <Text kind="row" tone="quiet" centred>
                {headline}
              </Text>
            )}
            {resting && !!logged && (
              <Text kind="small" tone="quiet" centred>
                {logged}
              </Text>
            )}
            {phase === 'paused' && resume && (
              <Button
                look="secondary"
                icon="play"
                label={unplugged ? 'Resume without headphones' : 'Resume'}
                onPress={resume}
              />
            )}
          </View>
        </ScrollView>
        <View style={styles.foot}>
          <Text kind="small" tone="quiet" centred aria-live="polite" style={styles.hint}>
            {resting ? 'Hold the button to go back.' : hint}
          </Text>
          <HoldButton
            icon={resting ? 'back' : 'stop'}
            label={resting ? 'Go back' : 'Stop listening'}
            onTap={askForHold}
            onHeld={() => {
              setHeld(true);
              stop?.();
            }}
          />
        </View>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: listeningColors.ground, userSelect: 'none' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: listeningColors.ground },
  scene: { flexGrow: 1, alignItems: 'center', paddingHorizontal: gap.gutter },
  below: { alignItems: 'center', gap: gap.md, paddingTop: gap.xl, maxWidth: '100%' },
  foot: { alignItems: 'center', gap: gap.xl, paddingHorizontal: gap.gutter },
  hint: { minHeight: 20 },
});
