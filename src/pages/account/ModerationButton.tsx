import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../utils/navigation/routes';

export function ModerationButton(): ReactNode {
  const navigation = useAppNavigation();
  return <Button look="secondary" icon="shield" label="Moderation" onPress={() => navigation.navigate('Moderation')} />;
}
