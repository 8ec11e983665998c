import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { selectSessionState } from '@/features/player/selectors';
import { isActiveState, isConnectedState } from '@/features/player/session-slice';
import { useSessionController } from '@/features/player/use-session-controller';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Card, CardDivider } from '@/ui/Card';
import { Section } from '@/ui/Section';

import { type Host, hostForgotten } from '../hosts-slice';
import { formatRelativeTime } from '../relative-time';
import { useCurrentTimeMs } from '../use-current-time';
import { HostRow } from './HostRow';

export function HostList({ hosts }: { hosts: Host[] }): ReactElement {
  const controller = useSessionController();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const currentTimeMs = useCurrentTimeMs();
  const sessionState = useAppSelector(selectSessionState);
  const sessionHostId = useAppSelector(({ session }) => session.hostId);
  const connectedHostId = isConnectedState(sessionState) ? sessionHostId : null;

  function openHost(host: Host): void {
    const hasActiveSession = host.id === sessionHostId && isActiveState(sessionState);
    if (!hasActiveSession) controller.connect(host);
    navigation.navigate('Player');
  }

  function formatStatus({ id, lastConnectedAt }: Host): string {
    if (id === connectedHostId) return 'Connected';
    return lastConnectedAt === null ? 'Never' : formatRelativeTime(lastConnectedAt, currentTimeMs);
  }

  return (
    <Section title="Recent">
      <Card>
        {hosts.map((host, index) => (
          <Fragment key={host.id}>
            {index > 0 && <CardDivider />}
            <HostRow
              host={host}
              statusText={formatStatus(host)}
              isConnected={host.id === connectedHostId}
              onOpen={() => openHost(host)}
              onRename={() => navigation.navigate('ManualEntry', { hostId: host.id })}
              onForget={() => dispatch(hostForgotten(host.id))}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
