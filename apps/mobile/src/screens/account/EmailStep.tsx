import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { toRequestFailure } from '../../api/errors';
import { zLoginCodeRequest } from '../../api/generated/zod.gen';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { normalizeEmail } from '../../domain/account';
import { getSignInErrorMessage } from './getSignInErrorMessage';
import { type SentCode, useCodeRequest } from './useCodeRequest';

const SYNC_FEATURES = [
  { icon: CloudUpload, title: '自动备份', description: '学习进度、我的单词和统计都存入账号' },
  { icon: TabletSmartphone, title: '多设备同步', description: '换一台手机，也能接着学' },
  { icon: WifiOff, title: '离线照常学', description: '联网后自动上传这期间的记录' },
];

interface EmailStepProps {
  initialEmail: string;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const [email, setEmail] = useState(initialEmail);
  const [validationError, setValidationError] = useState<string>();
  const request = useCodeRequest();
  const isThrottled = toRequestFailure(request.error).code === 'throttled';

  function changeEmail(text: string): void {
    setEmail(normalizeEmail(text));
    setValidationError(undefined);
    if (request.isError) {
      request.reset();
    }
  }

  function submitEmail(): void {
    if (!zLoginCodeRequest.safeParse({ email }).success) {
      setValidationError(email === '' ? '请输入邮箱地址' : '邮箱格式不正确，请检查');
    } else if (!request.isPending) {
      request.mutate(email, { onSuccess: onSent });
    }
  }

  return (
    <>
      <ScreenBody>
        <View className="gap-1">
          <Typography role="heading" variant="display">
            登录言叶
          </Typography>
          <Typography color="secondary">无需密码，首次登录会自动创建账号</Typography>
        </View>
        <TextField
          label="邮箱"
          hint="用来接收验证码"
          defaultValue={initialEmail}
          error={validationError ?? getSignInErrorMessage(request.error)}
          autoFocus
          autoComplete="email"
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={changeEmail}
          onSubmitEditing={submitEmail}
        />
        {isThrottled && (
          <Button
            label="输入已收到的验证码"
            variant="tinted"
            size="compact"
            onPress={() => onSent({ email, resendAtMs: 0 })}
          />
        )}
        <View className="gap-4 pt-3">
          {SYNC_FEATURES.map((feature) => (
            <FeatureRow key={feature.title} {...feature} tone="primary" />
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button label="获取验证码" isLoading={request.isPending} onPress={submitEmail} flex={1} />
      </ScreenFooter>
    </>
  );
}
