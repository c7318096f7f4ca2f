import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useTapGuard } from './useTapGuard';

/** A button that appears where the learner has just tapped, and so ignores a double tap. */
export function GuardedButton({
  onPress,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactElement {
  const guardTap = useTapGuard();
  return <Button {...buttonProps} onPress={() => guardTap(onPress)} />;
}
