import type { ReactElement } from 'react';

import { useAppSelector } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Section } from '@/ui/Section';

import { BUFFER_LABELS } from '../buffer-sizes';
import { selectSuggestedBufferMs } from '../selectors';
import { useSessionController } from '../use-session-controller';
import { BufferSelector } from './BufferSelector';

function formatDropoutCount(dropoutCount: number): string {
  if (dropoutCount === 0) return 'No dropouts';
  return dropoutCount === 1 ? '1 dropout' : `${dropoutCount} dropouts`;
}

export function BufferSection(): ReactElement {
  const controller = useSessionController();
  const bufferMs = useAppSelector(({ session }) => session.bufferMs);
  const dropoutCount = useAppSelector(({ session }) => session.dropoutCount);
  const suggestedBufferMs = useAppSelector(selectSuggestedBufferMs);
  return (
    <Section
      title="Buffer"
      accessory={
        <AppText variant="caption" color={dropoutCount > 0 ? 'warning' : 'onSurfaceMuted'}>
          {formatDropoutCount(dropoutCount)}
          {suggestedBufferMs && ` · try ${BUFFER_LABELS[suggestedBufferMs]}`}
        </AppText>
      }
    >
      <BufferSelector
        label="Buffer"
        selectedBufferMs={bufferMs}
        onSelect={(selectedBufferMs) => controller.setBufferMs(selectedBufferMs)}
      />
    </Section>
  );
}
