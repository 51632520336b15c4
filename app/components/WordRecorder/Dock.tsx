import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { Card, corner, gap, Icon, TapShield, Text, Touchable, useColors } from '@/design-system';
import { isCapturing, type RecorderState } from '@/domain/audio/recorderState';
import { LEVELS_KEPT, type Recorder } from './recorder';

const BUTTON = 72;
const BARS = { pitch: 6, width: 3, height: 40, quietDb: -62, loudDb: -16 };

const HINTS: Record<Exclude<RecorderState['phase'], 'recording'>, string> = {
  idle: 'Tap, then say the word',
  starting: 'Getting ready…',
  saving: 'Saving…',
  unsaved: 'Or tap to record it again',
};

function Level({ levels }: Pick<Recorder, 'levels'>): ReactElement {
  const heard = useStore(levels);
  const bars = Array.from({ length: LEVELS_KEPT }, (_, at) => {
    const level = heard[heard.length - LEVELS_KEPT + at] ?? BARS.quietDb;
    const share = Math.min(1, Math.max(0.02, (level - BARS.quietDb) / (BARS.loudDb - BARS.quietDb)));
    const length = share * (BARS.height - BARS.width);
    return `M${(at + 0.5) * BARS.pitch} ${((BARS.height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  return (
    <Svg testID="level" aria-hidden width={LEVELS_KEPT * BARS.pitch} height={BARS.height}>
      <Path d={bars.join('')} stroke={useColors().text.accent} strokeWidth={BARS.width} strokeLinecap="round" />
    </Svg>
  );
}

interface Props {
  recorder: Recorder;
  state: RecorderState;
  handsFree: boolean;
}

export function Dock({ recorder, state, handsFree }: Props): ReactElement {
  const { accent, text, line } = useColors();
  const { phase, running, key } = state;
  const live = isCapturing(state) || !!running;
  return (
    <Card style={[styles.dock, { borderColor: live ? text.accent : line.divider }]}>
      <View style={styles.middle}>
        {phase === 'recording' && <Level levels={recorder.levels} />}
        <Text kind={phase === 'recording' ? 'caption' : 'label'} tone="quiet" centred maxFontSizeMultiplier={1.5}>
          {phase !== 'recording' ? HINTS[phase] : running ? 'Say the word' : 'Say the word, then tap to stop'}
        </Text>
      </View>
      <Touchable
        aria-label={live ? 'Stop recording' : 'Start recording'}
        onPress={() => recorder.tapMicrophone(handsFree)}
        style={[styles.button, { backgroundColor: accent.fill, borderColor: accent.edge }]}
      >
        <Icon name={live ? 'stop' : 'microphone'} tone="onAccent" size={32} />
      </Touchable>
      {!live && <TapShield key={`${key} ${phase}`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', alignItems: 'center', padding: gap.sm, borderRadius: corner.round, borderWidth: 1 },
  middle: { flex: 1, alignItems: 'center', paddingLeft: gap.md },
  button: {
    width: BUTTON,
    height: BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
