import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import type { ComponentProps } from 'react';

import type { Notice } from '../../components/Notice';
import type { PurchaseStatus } from '../../domain/purchase';

export const PROGRESS_LABELS: Partial<Record<PurchaseStatus, string>> = {
  purchasing: '正在购买',
  restoring: '正在恢复购买',
  verifying: '正在验证',
};

/** Null for a status that the pressed control shows by itself. */
export const PURCHASE_NOTICES = {
  idle: null,
  purchasing: null,
  restoring: null,
  verifying: {
    icon: ReceiptText,
    tone: 'primary',
    title: '已收到购买凭证',
    message: '验证通常只要几秒，离开也不影响',
  },
  succeeded: { icon: CircleCheck, tone: 'primary', title: '会员已生效' },
  // The Paywall closes for a member, so this shows only when the device's clock is past the expiry.
  alreadyMember: {
    icon: CircleCheck,
    tone: 'primary',
    title: '这个账号已经是会员',
    message: '如果仍未解锁，请检查手机的日期',
  },
  approvalPending: {
    icon: Hourglass,
    tone: 'warning',
    title: '等待应用商店确认付款',
    message: '确认后会自动开通，不用重复购买',
  },
  uploadFailed: {
    icon: CloudUpload,
    tone: 'warning',
    title: '已付款，还差一步验证',
    message: '暂时连不上服务器，购买已保存。\n之后会自动验证，不会重复扣款。',
  },
  delayed: {
    icon: Hourglass,
    tone: 'warning',
    title: '验证比平时慢',
    message: '完成后会自动开通，可以先去学习',
  },
  cancelled: { icon: Info, title: '已取消购买', message: '没有产生任何费用' },
  nothingToRestore: {
    icon: Info,
    title: '没有可恢复的购买',
    message: '请在应用商店登录购买时的账号',
  },
  subscriptionExpired: {
    icon: Info,
    title: '之前的订阅已到期',
    message: '重新开通后就能接着用',
  },
  storeUnavailable: {
    icon: Store,
    title: '应用商店暂不可用',
    message: '现在无法购买，免费内容不受影响',
  },
  serverUnreachable: {
    icon: CloudOff,
    tone: 'danger',
    title: '暂时连不上服务器',
    message: '还没有扣款，请检查网络后重试',
  },
  purchaseFailed: {
    icon: CircleAlert,
    tone: 'danger',
    title: '购买没有完成',
    message: '请检查付款方式后重试。\n如果已经扣款，请点“恢复购买”。',
  },
  restoreFailed: {
    icon: CircleAlert,
    tone: 'danger',
    title: '没能恢复购买',
    message: '连不上应用商店，请稍后重试',
  },
  rejected: {
    icon: CircleAlert,
    tone: 'danger',
    title: '这笔购买没有通过验证',
    message: '请稍后点“恢复购买”重试。\n如仍未通过，可向商店申请退款。',
  },
  claimed: {
    icon: CircleAlert,
    tone: 'danger',
    title: '这笔购买已绑定其他账号',
    message: '请改用购买时的邮箱登录',
  },
} satisfies Record<PurchaseStatus, ComponentProps<typeof Notice> | null>;
