import type { Tone } from '../../constants/theme';
import type { UploadBatch } from '../../types/uploads';
import type { IconName } from '../Icon';

export const BATCH_APPEARANCE: Record<UploadBatch['state'], { tone: Tone; icon: IconName }> = {
  queued: { tone: 'warning', icon: 'time-outline' },
  sending: { tone: 'accent', icon: 'cloud-upload-outline' },
  done: { tone: 'success', icon: 'checkmark-circle-outline' },
  partial: { tone: 'danger', icon: 'alert-circle-outline' },
  failed: { tone: 'danger', icon: 'close-circle-outline' },
};
