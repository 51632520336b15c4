import { decibels, powerOf, type Frame } from './frames';

/** Frames further under the word's average than this are its pauses. */
const GATE_DB = 13;
/** The ear hears treble about 4 dB louder, as in the K-weighting of ITU-R BS.1770. */
const TREBLE_WEIGHT = 2.5;

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const plainPower = ({ level }: Frame): number => powerOf(level);
const heardPower = ({ level, low }: Frame): number =>
  powerOf(low) + TREBLE_WEIGHT * Math.max(0, powerOf(level) - powerOf(low));

/** Half-way between plain and ear-weighted level, so that words matched by it are close by either. */
export function loudnessOf(frames: Frame[]): number {
  const gate = decibels(mean(frames.map(plainPower))) - GATE_DB;
  const active = frames.filter(({ level }) => level >= gate);
  return mean([plainPower, heardPower].map((power) => decibels(mean(active.map(power)))));
}
