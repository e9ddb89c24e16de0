export interface HapticsAdapter {
  play(feel: 'tick' | 'success' | 'warning'): Promise<void>;
}
