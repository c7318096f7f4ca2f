import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Paper, PaperSection } from '../../api/generated/types.gen';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Rows';
import { Typography } from '../../components/Typography';
import { countUnanswered, getDraftPosition, type PaperDraft } from '../../domain/paperDraft';
import { Countdown } from './Countdown';
import { type MarkerStyle, NumberMarker } from './NumberMarker';

function getMarkerStyle(sectionIndex: number, currentIndex: number): MarkerStyle {
  if (sectionIndex < currentIndex) {
    return { variant: 'tinted', icon: Check };
  }
  return { variant: sectionIndex === currentIndex ? 'primary' : 'neutral' };
}

function describeEndedSection(draft: PaperDraft, section: PaperSection): string {
  const questionCount = section.questions.length;
  return `已结束 · 已答 ${questionCount - countUnanswered(draft, section)} / ${questionCount} 题`;
}

interface SectionRowsProps {
  paper: Paper;
  draft: PaperDraft | undefined;
}

/** The sections of a paper, with the draft's progress through them. */
export function SectionRows({ paper, draft }: SectionRowsProps): ReactElement {
  const currentIndex = draft === undefined ? -1 : getDraftPosition(draft, paper).sectionIndex;
  const currentStatus = draft?.sectionEndsAt ? (
    <Countdown endsAt={draft.sectionEndsAt} />
  ) : (
    <Badge label="下一科目" tone="primary" />
  );

  return (
    <RowGroup>
      {paper.sections.map((section, index) => (
        <View key={section.name} className="flex-row items-center gap-3 border-t border-fill py-3">
          <NumberMarker value={index + 1} {...getMarkerStyle(index, currentIndex)} />
          <View className="flex-1 gap-0.5">
            <Typography variant="heading">{section.name}</Typography>
            <Typography variant="caption" color="muted">
              {draft !== undefined && index < currentIndex
                ? describeEndedSection(draft, section)
                : `${section.questions.length} 题 · ${section.timeMin} 分钟`}
            </Typography>
          </View>
          {index === currentIndex && currentStatus}
        </View>
      ))}
    </RowGroup>
  );
}
