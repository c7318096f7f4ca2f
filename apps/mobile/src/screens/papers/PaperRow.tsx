import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PaperAttempt, PaperSummary } from '../../api/generated/types.gen';
import { Badge, PremiumBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { LinearProgress } from '../../components/LinearProgress';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { measureDraftProgress, type PaperDraft } from '../../domain/paperDraft';
import { findBestAttempt, formatScore, getAttemptScore } from '../../domain/paperScore';
import { useAppSelector } from '../../store/hooks';
import { selectAttemptsOfPaper, selectDraft } from '../../store/papers/paperSelectors';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { PaperCover } from './PaperCover';

/** The month identifies the sitting of a past paper, and means nothing for a practice paper. */
function describePaper({ kind, month, questionCount, timeMin }: PaperSummary): string {
  const size = `${questionCount} 题 · ${timeMin} 分钟`;
  return kind === 'past' ? `${month} 月真题 · ${size}` : size;
}

export function PaperRow({ paper }: { paper: PaperSummary }): ReactElement {
  const navigation = useNavigation();
  const isLocked = !useAppSelector(selectIsPremium);
  const draft = useAppSelector((state) => selectDraft(state, paper.id));
  const attempts = useAppSelector((state) => selectAttemptsOfPaper(state, paper.id));

  function openPaper(): void {
    const params = { paperId: paper.id };
    if (isLocked) {
      navigation.navigate('Paywall', { destination: { name: 'PaperStart', params } });
    } else {
      navigation.navigate('PaperStart', params);
    }
  }

  return (
    <Touchable onPress={openPaper} className="flex-row items-center gap-3.5 py-3">
      <PaperCover level={paper.level} />
      <View className="flex-1 gap-1">
        <Typography variant="heading">{paper.title}</Typography>
        {draft === undefined ? (
          <Typography variant="caption" color="muted">
            {describePaper(paper)}
          </Typography>
        ) : (
          <DraftProgress draft={draft} />
        )}
      </View>
      <PaperStatus
        isLocked={isLocked}
        hasDraft={draft !== undefined}
        bestAttempt={findBestAttempt(attempts)}
      />
    </Touchable>
  );
}

function DraftProgress({ draft }: { draft: PaperDraft }): ReactElement {
  const { answeredCount, questionCount } = measureDraftProgress(draft);
  return (
    <>
      <Typography variant="caption" color="muted">
        {`已答 ${answeredCount} / ${questionCount} 题`}
      </Typography>
      <LinearProgress label="作答进度" progress={answeredCount / questionCount} />
    </>
  );
}

interface PaperStatusProps {
  isLocked: boolean;
  hasDraft: boolean;
  bestAttempt: PaperAttempt | undefined;
}

function PaperStatus({ isLocked, hasDraft, bestAttempt }: PaperStatusProps): ReactElement {
  if (isLocked) {
    return <PremiumBadge />;
  }
  if (hasDraft) {
    return <Badge label="作答中" tone="primary" />;
  }
  if (bestAttempt === undefined) {
    return <Icon source={ChevronRight} size={20} color="muted" />;
  }
  return (
    <View className="items-end gap-1">
      <Typography variant="heading" color="primary" isTabular>
        {formatScore(getAttemptScore(bestAttempt))}
      </Typography>
      <Typography variant="caption" color="muted">
        最佳成绩
      </Typography>
    </View>
  );
}
