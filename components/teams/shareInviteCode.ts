import { buildInviteMessage } from '@clubform/domain/inviteCode';
import { Share } from 'react-native';
import { showErrorToast } from '@/stores/toastStore';

export function shareInviteCode(teamName: string, code: string): void {
  Share.share({ message: buildInviteMessage(teamName, code) }).catch(showErrorToast);
}
