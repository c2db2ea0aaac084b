import type { ReactNode } from 'react';
import { useAppNavigation } from '../../utils/navigation/routes';
import { IconButton } from '../Button';

export function AccountButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton label="Account" icon="user" onPress={() => navigation.navigate('Account')} />;
}
