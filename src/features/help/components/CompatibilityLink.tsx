import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/ui/Card';
import { NavigationRow } from '@/ui/ListRow';

import { COMPATIBILITY_NOTES } from '../compatibility-notes';

export function CompatibilityLink({ description }: { description: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <NavigationRow
        icon="extension-puzzle-outline"
        iconColor="primary"
        title={COMPATIBILITY_NOTES.requirement}
        description={description}
        onPress={() => navigation.navigate('Compatibility')}
      />
    </Card>
  );
}
