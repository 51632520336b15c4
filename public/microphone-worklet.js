// Runs on the browser's audio thread, and hands the microphone's sound to the page as 16-bit pieces of 50 ms.
// It is a file of its own because the content security policy allows no script that is made on the fly.
registerProcessor(
  'microphone',
  class extends AudioWorkletProcessor {
    piece = new Int16Array(Math.round(sampleRate / 20));
    filled = 0;
    open = true;

    constructor() {
      super();
      this.port.onmessage = () => (this.open = false);
    }

    process([[sound = []]]) {
      for (const sample of sound) {
        this.piece[this.filled++] = Math.round(32767 * Math.max(-1, Math.min(1, sample)));
        if (this.filled < this.piece.length) continue;
        this.port.postMessage(this.piece);
        this.filled = 0;
      }
      return this.open;
    }
  },
);
