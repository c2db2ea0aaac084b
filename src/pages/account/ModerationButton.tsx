import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';

export function ModerationButton(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Button
      look="secondary"
      icon="shield"
      label={t('screen.Moderation')}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
