import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { useServices } from '../../services/ServicesContext';

interface StorageErrorScreenProps {
  hasRetried: boolean;
  onRetry: () => void;
}

export function StorageErrorScreen({ hasRetried, onRetry }: StorageErrorScreenProps): ReactElement {
  const { crashReporter, fileSharing, progressStorage } = useServices();
  const [hasExportFailed, setHasExportFailed] = useState(false);

  function exportStoredValues(): void {
    setHasExportFailed(false);
    const entries = progressStorage.getAllKeys().map((key) => [key, progressStorage.getItem(key)]);
    fileSharing
      .shareFile({
        fileName: 'kotoha-backup.json',
        mimeType: 'application/json',
        content: JSON.stringify(Object.fromEntries(entries)),
      })
      .catch((error: Error) => {
        crashReporter.reportError(error);
        setHasExportFailed(true);
      });
  }

  return (
    <Screen>
      <ScreenBody>
        <StatusView
          icon={DatabaseZap}
          tone="danger"
          title={hasRetried ? '仍然无法读取学习记录' : '无法读取学习记录'}
          message="记录还原样保存在这台手机上。请重试或更新应用；重装之前，请先导出备份。"
        />
        {hasExportFailed && <Notice icon={CircleAlert} tone="danger" title="导出失败，请重试" />}
      </ScreenBody>
      <ScreenFooter>
        <Button label="导出备份" variant="secondary" onPress={exportStoredValues} flex={1} />
        <Button label="重试" onPress={onRetry} flex={2} />
      </ScreenFooter>
    </Screen>
  );
}
