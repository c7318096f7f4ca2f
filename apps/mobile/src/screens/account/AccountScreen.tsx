import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { MenuRow, RowGroup } from '../../components/Rows';
import { Screen, ScreenBody } from '../../components/Screen';
import type { SheetControlProps } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { getDisplayName } from '../../domain/account';
import { selectOwner, selectUser } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { SignedOutView } from '../common/SignedOutView';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { NicknameSheet } from './NicknameSheet';
import { SignOutSheet } from './SignOutSheet';
import { SyncRow } from './SyncRow';

type SheetName = 'nickname' | 'signOut' | 'deleteAccount';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const user = useAppSelector(selectUser);
  const isDeleted = useAppSelector(selectOwner) === null;
  const { nickname } = useAppSelector(selectSettings);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  if (user === null && openSheet !== null) {
    setOpenSheet(null);
  }

  // Follows the store, because a sync completes a deletion whose response was lost.
  useEffect(() => {
    if (isDeleted) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showSnackbar({ message: '账号已删除' });
    }
  }, [isDeleted, navigation, showSnackbar]);

  function getSheetProps(name: SheetName): SheetControlProps {
    return { isVisible: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  return (
    <Screen>
      <TopBar title="账号" onBack={navigation.goBack} />
      {user === null && !isDeleted && <SignedOutView />}
      {user !== null && (
        <ScreenBody>
          <ProfileHeader name={getDisplayName(nickname, user.id)} email={user.email} />
          <RowGroup>
            <MenuRow
              icon={PencilLine}
              title="昵称"
              value={nickname || '未设置'}
              onPress={() => setOpenSheet('nickname')}
            />
            <SyncRow />
          </RowGroup>
          <RowGroup>
            <MenuRow icon={LogOut} title="退出登录" onPress={() => setOpenSheet('signOut')} />
            <MenuRow
              icon={UserRoundX}
              title="删除账号"
              isDestructive
              onPress={() => setOpenSheet('deleteAccount')}
            />
          </RowGroup>
        </ScreenBody>
      )}
      <NicknameSheet {...getSheetProps('nickname')} />
      <SignOutSheet {...getSheetProps('signOut')} />
      <DeleteAccountSheet {...getSheetProps('deleteAccount')} />
    </Screen>
  );
}

function ProfileHeader({ name, email }: { name: string; email: string }): ReactElement {
  const [initial] = name.toUpperCase();
  return (
    <View className="flex-row items-center gap-4">
      <View
        aria-hidden
        className="size-16 items-center justify-center rounded-full bg-primary-tint"
      >
        <Typography variant="display" color="primary" allowFontScaling={false}>
          {initial}
        </Typography>
      </View>
      <View className="flex-1">
        <Typography variant="large">{name}</Typography>
        <Typography color="secondary">{email}</Typography>
      </View>
    </View>
  );
}
