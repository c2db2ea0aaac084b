import type { ReactNode } from 'react';
import { Row } from '#src/components/ui/Layout';
import { Touchable } from '#src/components/ui/Touchable';
import { SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { SwipeToRemove } from './SwipeToRemove';

interface Props {
  onOpen: () => void;
  onRemove: () => void;
  /** The row's one button. */
  action: ReactNode;
  children: ReactNode;
}

export function FollowedRow({ onOpen, onRemove, action, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SwipeToRemove onRemove={onRemove}>
      <Row role="article" style={styles.row}>
        <Touchable role="link" onPress={onOpen} style={styles.link}>
          {children}
        </Touchable>
        {action}
      </Row>
    </SwipeToRemove>
  );
}

const useStyles = themed(colors => ({
  row: { gap: 0, backgroundColor: colors.surface },
  link: { flex: 1, padding: SPACE.m, paddingRight: 0 },
}));
