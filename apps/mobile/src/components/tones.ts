import type { ColorRole } from '../theme/tokens';

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger';

export interface ToneStyle {
  backgroundClass: string;
  color: ColorRole;
}

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: { backgroundClass: 'bg-fill', color: 'secondary' },
  primary: { backgroundClass: 'bg-primary-tint', color: 'primary' },
  warning: { backgroundClass: 'bg-warning-tint', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger' },
};
