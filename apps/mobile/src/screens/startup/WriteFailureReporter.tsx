import { useEffect } from 'react';

import { useSnackbar } from '../../components/Snackbar';
import { useAppSelector } from '../../store/hooks';
import { selectFailedWriteCount } from '../../store/persistence/storageStatusSlice';

/** Tells the learner each time a change could not be written to the phone's storage. */
export function WriteFailureReporter(): null {
  const failedWriteCount = useAppSelector(selectFailedWriteCount);
  const showSnackbar = useSnackbar();

  useEffect(() => {
    if (failedWriteCount > 0) {
      showSnackbar({ message: '记录没能存入手机。请先别退出，清理存储空间后会自动补存。' });
    }
  }, [failedWriteCount, showSnackbar]);

  return null;
}
