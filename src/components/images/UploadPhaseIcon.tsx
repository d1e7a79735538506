import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import type { UploadPhase } from '@/hooks/useUploadStatus';

export function UploadPhaseIcon({ phase, size }: { phase: UploadPhase; size?: number }) {
  switch (phase) {
    case 'waiting':
      return <Icon icon={CloudOff} tone="muted" size={size} />;
    case 'failed':
      return <Icon icon={CloudAlert} tone="warning" size={size} />;
    case 'refused':
      return <Icon icon={CircleAlert} tone="danger" size={size} />;
    default:
      return <Spinner />;
  }
}
