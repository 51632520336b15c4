export type OnSound = (piece: Int16Array, sampleRate: number) => void;

export interface Microphone {
  /**
   * Streams raw mono sound until the function that it resolves with is called. It rejects when there is no microphone
   * or something else holds it. With `mayAsk` off it shows no permission prompt.
   */
  open: (onSound: OnSound, mayAsk: boolean) => Promise<(() => void) | 'denied'>;
}
