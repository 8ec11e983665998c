import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FAILURE_TEXTS } from '@/features/player/failure-texts';
import { useServices } from '@/services/use-services';
import { applyOpacity, radii } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** Renders only while the phone is off Wi-Fi. */
export function WifiBanner(): ReactElement | null {
  const { wifi } = useServices();
  const [isOnWifi, setIsOnWifi] = useState(true);

  useEffect(() => {
    void wifi.checkIsOnWifi().then(setIsOnWifi);
    return wifi.subscribe(setIsOnWifi);
  }, [wifi]);

  if (isOnWifi) return null;
  return (
    <Card role="alert" style={styles.banner}>
      <ListRow icon="wifi" iconColor="warning" title={FAILURE_TEXTS.no_wifi.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.field,
    borderColor: applyOpacity('warning', 'border'),
    backgroundColor: applyOpacity('warning', 'fill'),
  },
});
