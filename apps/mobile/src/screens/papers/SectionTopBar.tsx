import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { LinearProgress } from '../../components/LinearProgress';
import { TopBar } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { DraftPosition } from '../../domain/paperDraft';
import { Countdown } from './Countdown';

interface SectionTopBarProps {
  position: DraftPosition;
  endsAt: string;
  isFlagged: boolean;
  onToggleFlag: () => void;
}

export function SectionTopBar({
  position,
  endsAt,
  isFlagged,
  onToggleFlag,
}: SectionTopBarProps): ReactElement {
  const navigation = useNavigation();
  const questionNumber = position.questionIndex + 1;
  const questionCount = position.section.questions.length;
  return (
    <>
      <TopBar title={position.section.name} onClose={navigation.goBack}>
        <View className="pr-2.5">
          <Countdown endsAt={endsAt} />
        </View>
      </TopBar>
      <View className="-mt-1.5 flex-row items-center gap-3 px-4">
        <View className="flex-1">
          <LinearProgress label="本科目进度" progress={questionNumber / questionCount} />
        </View>
        <Typography variant="caption" color="muted" isTabular>
          {`${questionNumber} / ${questionCount}`}
        </Typography>
        <Touchable
          role="checkbox"
          aria-label="标记本题"
          aria-checked={isFlagged}
          onPress={onToggleFlag}
          className="min-h-11 flex-row items-center gap-1 pl-1"
        >
          <Icon
            source={Flag}
            size={16}
            color={isFlagged ? 'warning' : 'secondary'}
            isFilled={isFlagged}
          />
          <Typography variant="caption" color={isFlagged ? 'warning' : 'secondary'}>
            标记
          </Typography>
        </Touchable>
      </View>
    </>
  );
}
