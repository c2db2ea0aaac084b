import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '#src/utils/theme/useTheme';

export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const { accent, surface } = useColors();
  return <RefreshControl tintColor={accent} colors={[accent]} progressBackgroundColor={surface} {...props} />;
}
