import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { useAppNavigation } from '#src/utils/navigation/routes';

export function ModerationButton(): ReactNode {
  const navigation = useAppNavigation();
  return <Button look="secondary" icon="shield" label="Moderation" onPress={() => navigation.navigate('Moderation')} />;
}
