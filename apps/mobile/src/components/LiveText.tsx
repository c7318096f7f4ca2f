import { type ReactElement, useState } from 'react';

import { Typography, type TypographyProps } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface LiveTextProps extends TypographyProps {
  children: string | number;
}

/** Text that screen readers speak when it changes. A native `Text` ignores `aria-live`. */
export function LiveText(typographyProps: LiveTextProps): ReactElement {
  const text = String(typographyProps.children);
  const [initialText, setInitialText] = useState<string | null>(text);
  if (initialText !== null && text !== initialText) {
    setInitialText(null);
  }
  useAnnouncement(initialText === null ? text : undefined);

  return <Typography {...typographyProps} />;
}
