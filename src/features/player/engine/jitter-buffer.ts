/**
 * Keeps the sink's queue at the target depth without changing the samples.
 *
 * Each packet is written on arrival, so the queue is in native code and no timer is needed. Depth
 * is the queue length at a packet's arrival. A network stall only drains the queue, and the burst
 * that follows refills it. The audio is altered in three cases:
 *
 * - Underrun: the sink has faded out. Frames whose playout time has passed are discarded, and the
 *   rest fade in at their original playout time, so delay never accumulates.
 * - Resync: the depth is far from the target. Fade out, drop or pad to the target, fade in.
 * - Clock drift: see `DriftCorrector`.
 */
import type { AudioSink, StereoFrames } from '@/services/audio-sink';

import { DriftCorrector } from './drift-corrector';
import { Fade } from './fade';
import { clampSamples, convertMsToFrames, createSilence, FADE_MS, sliceFrames } from './frames';
import { isSilentPacket } from './levels';
import { UnderrunRecovery } from './underrun-recovery';
import type { AudioPacket } from '../protocol/packet-format';

/** After an underrun, the first frame kept is due this far ahead: one block of the output. */
const RECOVERY_LEAD_MS = 10;
/** Drift correction would take minutes to remove a larger depth error. */
const RESYNC_THRESHOLD_MS = 100;

type Phase =
  | { name: 'starting' | 'playing' | 'fading_out' | 'resyncing' }
  | { name: 'recovering'; recovery: UnderrunRecovery };

interface JitterBufferOptions {
  sink: Pick<AudioSink, 'write' | 'getDepthFrameCount'>;
  sampleRate: number;
  targetDepthMs: number;
  /** For a stream that resumes in the middle of the audio, where an abrupt start would click. */
  shouldFadeIn: boolean;
  onDropout(): void;
}

export class JitterBuffer {
  private phase: Phase;
  private targetFrameCount: number;
  private fade: Fade;
  private drift: DriftCorrector;
  /** False while the sender is paused or silent, and until the queue refills after an underrun. */
  private isUnderrunAudible = false;

  constructor(private readonly options: JitterBufferOptions) {
    this.phase = { name: options.shouldFadeIn ? 'resyncing' : 'starting' };
    this.targetFrameCount = this.convertToFrames(options.targetDepthMs);
    this.fade = new Fade(this.convertToFrames(FADE_MS));
    this.drift = new DriftCorrector(options.sampleRate);
  }

  setTargetDepthMs(targetDepthMs: number): void {
    const targetFrameCount = this.convertToFrames(targetDepthMs);
    if (targetFrameCount === this.targetFrameCount) return;
    this.targetFrameCount = targetFrameCount;
    if (this.phase.name === 'playing') this.phase = { name: 'fading_out' };
    if (this.phase.name === 'recovering') this.phase = { name: 'resyncing' };
  }

  /** May modify the samples of `packet`. Returns whether the packet's end was queued. */
  writePacket(packet: AudioPacket): boolean {
    if (packet.left.length === 0) {
      this.isUnderrunAudible = false;
      return false;
    }
    clampSamples(packet.left);
    clampSamples(packet.right);

    const depthFrameCount = this.options.sink.getDepthFrameCount();
    this.updatePhase(packet, depthFrameCount);
    const { phase } = this;
    switch (phase.name) {
      case 'starting':
        this.startPlayback(packet, depthFrameCount);
        break;
      case 'playing':
        this.continuePlayback(packet, depthFrameCount);
        break;
      case 'fading_out':
        this.writeFadeOut(packet);
        break;
      case 'resyncing':
        this.resyncToTarget(packet, depthFrameCount);
        break;
      case 'recovering':
        this.recoverFromUnderrun(packet, depthFrameCount, phase.recovery);
        break;
    }
    return this.phase.name === 'playing';
  }

  private updatePhase(packet: AudioPacket, depthFrameCount: number): void {
    const isWriting = this.phase.name === 'playing' || this.phase.name === 'fading_out';
    const thresholdFrameCount = this.convertToFrames(RESYNC_THRESHOLD_MS);
    const hasExcess = depthFrameCount - this.targetFrameCount > thresholdFrameCount;
    // A momentarily low depth is a stall, so a deficit is judged by the window's maximum.
    const hasDeficit = this.drift.depthErrorFrameCount < -thresholdFrameCount;

    if (packet.isDiscontinuity && !hasExcess) {
      this.phase = { name: 'starting' };
    } else if (isWriting && depthFrameCount < this.convertToFrames(FADE_MS)) {
      if (this.isUnderrunAudible) this.options.onDropout();
      this.isUnderrunAudible = false;
      this.phase = { name: 'recovering', recovery: new UnderrunRecovery(this.options.sampleRate) };
    } else if (isWriting && (hasExcess || hasDeficit)) {
      this.phase = { name: 'fading_out' };
    }
  }

  /** Starts at unity gain, so that the first transient is intact. */
  private startPlayback(packet: AudioPacket, depthFrameCount: number): void {
    this.fade = new Fade(this.convertToFrames(FADE_MS));
    this.drift = new DriftCorrector(this.options.sampleRate);
    this.isUnderrunAudible = !isSilentPacket(packet);
    this.padQueue(depthFrameCount, this.targetFrameCount);
    this.writeAudio(packet);
  }

  private continuePlayback(packet: AudioPacket, depthFrameCount: number): void {
    const isSilent = isSilentPacket(packet);
    const hasRefilled = depthFrameCount > this.convertToFrames(2 * RECOVERY_LEAD_MS);
    if (isSilent) this.isUnderrunAudible = false;
    else if (hasRefilled) this.isUnderrunAudible = true;

    this.drift.recordDepthError(depthFrameCount - this.targetFrameCount, packet.left.length);
    this.writeAudio(this.drift.correctFrames(packet, isSilent));
  }

  private writeFadeOut(packet: AudioPacket): void {
    this.options.sink.write(this.fade.applyFadeOut(packet));
    if (this.fade.isSilent) this.phase = { name: 'resyncing' };
  }

  private resyncToTarget(packet: AudioPacket, depthFrameCount: number): void {
    const excessFrameCount = Math.max(0, depthFrameCount - this.targetFrameCount);
    if (excessFrameCount >= packet.left.length) return;
    this.drift = new DriftCorrector(this.options.sampleRate);
    this.padQueue(depthFrameCount, this.targetFrameCount);
    this.writeFadeIn(sliceFrames(packet, excessFrameCount));
  }

  /**
   * The drift window stays valid across a recovery, because the playout time of every frame is
   * unchanged. Resetting it would let frequent underruns postpone a needed resync forever.
   */
  private recoverFromUnderrun(
    packet: AudioPacket,
    depthFrameCount: number,
    recovery: UnderrunRecovery,
  ): void {
    const leadFrameCount = recovery.getLeadFrameCount(depthFrameCount);
    const lateFrameCount = Math.max(0, this.convertToFrames(RECOVERY_LEAD_MS) - leadFrameCount);
    if (lateFrameCount < packet.left.length) {
      this.padQueue(depthFrameCount, leadFrameCount + lateFrameCount);
      this.writeFadeIn(sliceFrames(packet, lateFrameCount));
    } else {
      recovery.recordLatePacket(leadFrameCount, packet.left.length);
      if (recovery.isSenderBehind) this.resyncToTarget(packet, depthFrameCount);
    }
  }

  /** Writes silence until the queue holds `paddedFrameCount` frames. */
  private padQueue(depthFrameCount: number, paddedFrameCount: number): void {
    const missingFrameCount = paddedFrameCount - Math.max(0, depthFrameCount);
    if (missingFrameCount > 0) this.options.sink.write(createSilence(missingFrameCount));
  }

  private writeFadeIn(frames: StereoFrames): void {
    this.fade.setSilent();
    this.writeAudio(frames);
  }

  private writeAudio(frames: StereoFrames): void {
    this.phase = { name: 'playing' };
    this.fade.applyFadeIn(frames);
    this.options.sink.write(frames);
  }

  private convertToFrames(durationMs: number): number {
    return convertMsToFrames(durationMs, this.options.sampleRate);
  }
}
