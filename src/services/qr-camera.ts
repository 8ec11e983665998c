import type { ComponentType } from 'react';

export interface QrViewfinderProps {
  /** Called many times a second while a code is in view. */
  onScan(text: string): void;
  onError(): void;
}

export interface QrCamera {
  /** Shows the system prompt if it may still be shown. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to whether access is granted, without a prompt. */
  checkPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<QrViewfinderProps>;
}
