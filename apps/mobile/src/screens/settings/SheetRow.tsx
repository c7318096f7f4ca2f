import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import type { IconSource } from '../../components/Icon';
import { MenuRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';

interface SheetRowProps {
  icon: IconSource;
  title: string;
  value: string;
  /** The controls of the sheet, which save each change at once. */
  children: ReactNode;
}

export function SheetRow({ children, ...rowProps }: SheetRowProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);
  return (
    <>
      <MenuRow {...rowProps} onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        title={rowProps.title}
        footer={<Button label="完成" onPress={closeSheet} flex={1} />}
        onClose={closeSheet}
      >
        {children}
      </Sheet>
    </>
  );
}
