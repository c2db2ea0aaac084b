import type { ReactNode } from 'react';
import { IconButton } from '#src/components/ui/Button';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';

export function AccountButton(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return <IconButton label={t('screen.Account')} icon="user" onPress={() => navigation.navigate('Account')} />;
}
