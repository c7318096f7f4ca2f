import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { WordRow } from '../../components/WordRow';
import type { StudyItem } from '../../domain/studyWord';
import { useWrongWordRemoval } from './useWrongWordRemoval';

const REMOVE_ACTION = { name: 'remove', label: '从错词本移除' };

/** A shorter swipe springs back. */
const REMOVE_DISTANCE = 80;

/** The word is removed when the row comes to rest, so the spring is lighter than the default. */
const SPRING_OPTIONS = { mass: 0.3 };

/** From this error count on, the badge is red. */
const FREQUENT_ERROR_COUNT = 3;

function renderRemoveAction(): ReactElement {
  return (
    <View aria-hidden className="w-28 py-1.5 pl-3">
      <View className="flex-1 flex-row items-center justify-center gap-1.5 rounded-button bg-danger">
        <Icon source={Trash} size={18} color="on-primary" />
        <Typography weight="bold" color="on-primary">
          移除
        </Typography>
      </View>
    </View>
  );
}

export function WrongWordRow({ word, card }: StudyItem): ReactElement {
  const navigation = useNavigation();
  const removeWords = useWrongWordRemoval();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function removeWord(): void {
    // The list recycles this row for another word.
    swipeableRef.current?.reset();
    setIsSwiping(false);
    removeWords([word]);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_DISTANCE}
      renderRightActions={renderRemoveAction}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeWord}
    >
      <View className="bg-page">
        <WordRow
          word={word}
          accessory={
            <Badge
              label={`错 ${card.wrongCount} 次`}
              tone={card.wrongCount >= FREQUENT_ERROR_COUNT ? 'danger' : 'neutral'}
            />
          }
          accessibilityActions={[REMOVE_ACTION]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === REMOVE_ACTION.name && removeWord()
          }
          onPress={() => !isSwiping && navigation.navigate('WordDetail', { wordId: word.id })}
        />
      </View>
    </Swipeable>
  );
}
