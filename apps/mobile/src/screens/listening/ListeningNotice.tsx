import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import { listeningStarted, selectAudioFailure } from '../../store/focus/audioSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { VoiceStatuses } from './useListeningSession';

/** The most serious reason why the word or its meaning is not heard. */
export function ListeningNotice({ voices }: { voices: VoiceStatuses }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { speech } = useServices();
  const failure = useAppSelector(selectAudioFailure);
  const settingsAction = { label: '去设置', onPress: () => speech.openVoiceSettings() };

  if (voices.japanese !== 'available') {
    return (
      <Notice
        icon={VolumeX}
        tone="danger"
        title="请在系统设置中安装日语语音"
        message={
          voices.japanese === 'missingEngine'
            ? '手机还没有语音引擎，安装后请重新启动言叶'
            : '装好后返回即可播放'
        }
        action={settingsAction}
      />
    );
  }
  if (failure !== null) {
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        title="播放中断了"
        message={failure === 'speech' ? '系统语音没能读出这个词' : '播放器没能启动'}
        action={{ label: '重试', onPress: () => dispatch(listeningStarted()) }}
      />
    );
  }
  if (voices.chinese !== 'available') {
    return (
      <Notice
        icon={Info}
        title="没有中文语音"
        message="只读日语，不读释义"
        action={settingsAction}
      />
    );
  }
  return null;
}
