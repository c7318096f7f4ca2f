import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Paper } from '../../api/generated/types.gen';
import { IconTile } from '../../components/IconTile';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import type { PaperDraft } from '../../domain/paperDraft';
import { useAppDispatch } from '../../store/hooks';
import { startSection } from '../../store/papers/paperThunks';
import { GuardedButton } from '../common/GuardedButton';
import { SectionRows } from './SectionRows';

const HEADERS = {
  ended: { icon: Coffee, tone: 'primary', title: '休息一下' },
  expired: { icon: AlarmClock, tone: 'warning', title: '上一科目时间到' },
} as const;

interface SectionPauseProps {
  paper: Paper;
  draft: PaperDraft;
}

export function SectionPause({ paper, draft }: SectionPauseProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { icon, tone, title } = HEADERS[draft.hasPreviousSectionExpired ? 'expired' : 'ended'];
  return (
    <>
      <TopBar title={paper.title} onClose={navigation.goBack} />
      <ScreenBody>
        <View className="grow items-center justify-center gap-1">
          <IconTile icon={icon} tone={tone} size="large" />
          <Typography role="heading" variant="display" className="mt-3 text-center">
            {title}
          </Typography>
          <Typography color="secondary" className="text-center">
            答案已保存，开始下一科目后才会计时
          </Typography>
        </View>
        <SectionRows paper={paper} draft={draft} />
      </ScreenBody>
      <ScreenFooter>
        <GuardedButton
          label="开始下一科目"
          onPress={() => dispatch(startSection(paper))}
          flex={1}
        />
      </ScreenFooter>
    </>
  );
}
