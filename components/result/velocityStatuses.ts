import type { VelocityStatus } from '../../lib/hydraulics/velocityLimit';
import type { StatusTone } from '../ui/StatusBadge';

export const VELOCITY_STATUSES: Record<VelocityStatus, { tone: StatusTone; label: string }> = {
  ok: { tone: 'success', label: 'Within limit' },
  erosion: { tone: 'warning', label: 'Erosion risk' },
  high: { tone: 'danger', label: 'Too fast' },
};
