import FileText from 'lucide-react-native/icons/file-text';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WordBook } from '../../api/generated/types.gen';
import { FeatureRow } from '../../components/FeatureRow';
import { useIsCompact } from '../../components/useIsCompact';
import { BOOK_CATEGORIES, CATEGORY_LABELS } from '../../domain/bookCategories';
import { selectCatalog } from '../../store/content/contentSlice';
import { useAppSelector } from '../../store/hooks';

function describePremiumBooks(catalog: WordBook[]): string {
  const labels = BOOK_CATEGORIES.flatMap((category) =>
    catalog
      .filter((book) => book.premium && book.category === category)
      .map(({ level }) => (category === 'jlpt' && level ? level : CATEGORY_LABELS[category])),
  );
  return [...new Set(labels)].join('、') || '词库里的每一本都能学';
}

export function BenefitList(): ReactElement {
  const catalog = useAppSelector(selectCatalog);
  const isCompact = useIsCompact();
  const benefits = [
    { icon: LibraryBig, title: '全部词书', description: describePremiumBooks(catalog ?? []) },
    { icon: FileText, title: 'JLPT 试卷', description: '分科目计时，逐题解析' },
    { icon: Trophy, title: '挑战排行榜', description: '查看限时挑战的名次' },
  ];
  return (
    <View className={isCompact ? 'gap-2' : 'gap-4'}>
      {benefits.map((benefit) => (
        <FeatureRow key={benefit.title} {...benefit} tone="warning" />
      ))}
    </View>
  );
}
