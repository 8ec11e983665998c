import type { SampleRate } from '@/services/audio-sink';
import type { EngineServices } from '@/services/services';
import type { AppStore } from '@/store/store';
import { InactivityTimer } from '@/utils/inactivity-timer';

import type { AudioPacket } from '../protocol/packet-format';
import { sessionActions } from '../session-slice';
import { JitterBuffer } from './jitter-buffer';
import { LevelMonitor } from './level-monitor';
import { isSilentPacket } from './levels';

/** After this long without signal, the DAW's transport is assumed to have stopped. */
const SILENCE_TIMEOUT_MS = 2000;

/** Plays the packets of one stream, and reports their signal, levels and dropouts to the store. */
export class Playback {
  private readonly levelMonitor: LevelMonitor;
  private readonly silenceTimer: InactivityTimer;
  private jitterBuffer: JitterBuffer;

  constructor(
    private readonly services: EngineServices,
    private readonly store: AppStore,
    private sampleRate: SampleRate,
    isReconnect: boolean,
  ) {
    this.levelMonitor = new LevelMonitor(services.scheduler, (levels) => {
      if (this.isAppVisible()) store.dispatch(sessionActions.levelsMeasured(levels));
    });
    this.silenceTimer = new InactivityTimer(services.scheduler, SILENCE_TIMEOUT_MS, () =>
      store.dispatch(sessionActions.silenceDetected()),
    );
    this.jitterBuffer = this.createJitterBuffer({ shouldFadeIn: isReconnect });
  }

  playPacket(packet: AudioPacket): void {
    if (packet.sampleRate !== this.sampleRate) this.changeSampleRate(packet.sampleRate);
    const isQueued = this.jitterBuffer.writePacket(packet);
    if (isSilentPacket(packet)) return;

    if (isQueued && this.isAppVisible()) {
      this.levelMonitor.addPacket(packet, this.services.sink.getDepthFrameCount());
    }
    if (!this.silenceTimer.isRunning) this.store.dispatch(sessionActions.signalDetected());
    this.silenceTimer.recordActivity();
  }

  setBufferMs(bufferMs: number): void {
    this.jitterBuffer.setTargetDepthMs(bufferMs);
  }

  close(): void {
    this.levelMonitor.close();
    this.silenceTimer.cancel();
  }

  private changeSampleRate(sampleRate: SampleRate): void {
    this.sampleRate = sampleRate;
    void this.services.sink.setSampleRate(sampleRate);
    this.jitterBuffer = this.createJitterBuffer({ shouldFadeIn: false });
    this.store.dispatch(sessionActions.sampleRateChanged(sampleRate));
  }

  private createJitterBuffer({ shouldFadeIn }: { shouldFadeIn: boolean }): JitterBuffer {
    return new JitterBuffer({
      sink: this.services.sink,
      sampleRate: this.sampleRate,
      targetDepthMs: this.store.getState().session.bufferMs,
      shouldFadeIn,
      onDropout: () => this.store.dispatch(sessionActions.dropoutDetected()),
    });
  }

  private isAppVisible(): boolean {
    return this.services.appState.getState() !== 'background';
  }
}
