import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { selectUser } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { BenefitList } from './BenefitList';
import { selectExpiryText } from './selectExpiryText';

export function MembershipDetails({ onDone }: { onDone: () => void }): ReactElement {
  const navigation = useNavigation();
  const email = useAppSelector(selectUser)?.email;
  const expiryText = useAppSelector(selectExpiryText);
  return (
    <>
      <TopBar onClose={navigation.goBack} />
      <ScreenBody>
        <View className="gap-7 rounded-card bg-warning-tint p-5">
          <View className="flex-row gap-3">
            <View className="flex-1">
              <Typography role="heading" variant="display">
                你已是言叶会员
              </Typography>
              <Typography color="secondary">{email}</Typography>
            </View>
            <Icon source={Crown} size={32} color="warning" />
          </View>
          <Typography variant="heading" color="warning">
            {expiryText}
          </Typography>
        </View>
        <Section title="已解锁">
          <BenefitList />
        </Section>
        <Section title="续订与取消">
          <Typography color="secondary">
            更换方案或取消续订，请前往应用商店的“订阅”页面。会员到期后，学习记录仍会保留。
          </Typography>
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Button label="完成" onPress={onDone} flex={1} />
      </ScreenFooter>
    </>
  );
}
