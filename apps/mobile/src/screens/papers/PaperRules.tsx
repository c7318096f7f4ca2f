import ListChecks from 'lucide-react-native/icons/list-checks';
import Save from 'lucide-react-native/icons/save';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';

const RULES = [
  { icon: Timer, title: '分科目计时', detail: '时间到自动结束，科目之间可以休息' },
  { icon: Save, title: '答案随时保存', detail: '可以中途离开，但计时不会暂停' },
  { icon: ListChecks, title: '交卷后看解析', detail: '每题 1 分，未作答不得分' },
];

export function PaperRules(): ReactElement {
  return (
    <View className="gap-3.5 rounded-card bg-fill p-4">
      {RULES.map(({ icon, title, detail }) => (
        <View key={title} className="flex-row items-center gap-4 pl-1">
          <Icon source={icon} color="secondary" />
          <View className="flex-1">
            <Typography weight="bold">{title}</Typography>
            <Typography variant="caption" color="secondary">
              {detail}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  );
}
