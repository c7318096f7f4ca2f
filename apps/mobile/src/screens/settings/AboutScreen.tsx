import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { MenuRow, RowGroup } from '../../components/Rows';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { AppMark } from './AppMark';
import { ContentCredits } from './ContentCredits';

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar title="关于言叶" onBack={navigation.goBack} />
      <ScreenBody>
        <View className="items-center py-3">
          <AppMark />
          <Typography variant="large" className="mt-3">
            言叶日语
          </Typography>
          <Typography variant="caption" color="muted">{`版本 ${version}`}</Typography>
        </View>
        <Section title="你的数据存在哪里">
          <RowGroup>
            <MenuRow
              icon={Smartphone}
              title="这台手机"
              description="学习记录、我的单词、设置，以及下载的词书和试卷。不登录时，这些都不会上传。"
            />
            <MenuRow
              icon={Cloud}
              title="言叶服务器"
              description="登录后保存邮箱、学习记录、我的单词、学习设置和购买凭证。删除账号时全部清除。"
            />
            <MenuRow
              icon={Trophy}
              title="挑战排行榜"
              description="其他人只能看到你的昵称和最高分。邮箱不会公开。"
            />
            <MenuRow
              icon={Bug}
              title="崩溃报告"
              description="应用出错时，错误和设备信息会发给 Bugsnag。登录后附带账号编号，不含邮箱。"
            />
          </RowGroup>
        </Section>
        <Section title="内容来源">
          <ContentCredits />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
