import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import type { WordBook } from '../../api/generated/types.gen';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { CreditRows } from '../common/CreditRows';

export function BookInfoButton({ book }: { book: WordBook }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon={Info} label="简介与来源" onPress={() => setIsVisible(true)} />
      <Sheet title={book.title} isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <Typography variant="paragraph">{book.description}</Typography>
        <Section title="内容来源">
          <CreditRows attributions={[book.attribution]} />
        </Section>
      </Sheet>
    </>
  );
}
