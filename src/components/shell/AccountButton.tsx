import type { ReactNode } from 'react';
import { IconButton } from '#src/components/ui/Button';
import { useAppNavigation } from '#src/utils/navigation/routes';

export function AccountButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton label="Account" icon="user" onPress={() => navigation.navigate('Account')} />;
}
