/** The session and notification APIs of react-native-audio-api, and the state that they control. */
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

export const audioSystem = {
  reset() {
    this.events = new EventEmitter();
    this.sessionOptions = null;
    this.isSessionActive = false;
    this.focusRequestCount = 0;
    this.hasAudioFocus = false;
    /** A call holds the output, so no context can resume. */
    this.isOutputBusy = false;
    this.notification = null;
    this.notificationShowCount = 0;
    this.enabledControls = new Set([
      'play',
      'pause',
      'nextTrack',
      'previousTrack',
      'skipForward',
      'skipBackward',
      'seekTo',
    ]);
    this.isControlUpdatePending = false;
    this.openContexts = [];
    this.renderedBlocks = [];
  },

  /** iOS stops the output. Android only takes the focus away. */
  beginInterruption() {
    this.hasAudioFocus = false;
    if (Platform.OS === 'ios') this.openContexts.forEach((context) => context.stopRendering());
    this.events.emit('interruption', { type: 'began', shouldResume: false });
  },
};

function addEventListener(eventName, listener) {
  const { events } = audioSystem;
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

export const AudioManager = {
  addSystemEventListener: addEventListener,
  setAudioSessionOptions(options) {
    audioSystem.sessionOptions = options;
  },
  async setAudioSessionActivity(isActive) {
    audioSystem.isSessionActive = isActive;
  },
  observeAudioInterruptions(isEnabled) {
    audioSystem.hasAudioFocus = isEnabled;
    if (isEnabled) audioSystem.focusRequestCount += 1;
  },
};

export const PlaybackNotificationManager = {
  addEventListener,
  async show(info) {
    audioSystem.notification = { ...audioSystem.notification, ...info };
    audioSystem.notificationShowCount += 1;
  },
  async hide() {
    if (Platform.OS === 'ios' && !audioSystem.notification)
      throw new Error('No notification to hide');
    audioSystem.notification = null;
  },
  async enableControl(control, isEnabled) {
    if (audioSystem.isControlUpdatePending) throw new Error('Concurrent enableControl calls');
    audioSystem.isControlUpdatePending = true;
    await Promise.resolve();
    audioSystem.isControlUpdatePending = false;
    // The library implements this call as a `show`.
    audioSystem.notification ??= {};
    audioSystem.enabledControls[isEnabled ? 'add' : 'delete'](control);
  },
};
